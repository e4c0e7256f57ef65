export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves to false when dismissed. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
}
