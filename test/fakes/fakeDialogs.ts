import type {Confirmation, Dialogs} from '../../src/services/dialogs';

export interface FakeDialogs extends Dialogs {
  /** Resolves one confirmation, and then returns to true. */
  nextResult: boolean;
  readonly confirmations: Confirmation[];
}

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    nextResult: true,
    confirmations: [],
    async confirmAction(confirmation) {
      const result = dialogs.nextResult;
      dialogs.nextResult = true;
      dialogs.confirmations.push(confirmation);
      return result;
    },
  };
  return dialogs;
}
