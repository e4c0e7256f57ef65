export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Asks before a destructive action. Resolves to false when dismissed. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
}
