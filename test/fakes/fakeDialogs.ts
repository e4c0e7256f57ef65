import type {Confirmation, Dialogs} from '../../src/services/dialogs';

export interface FakeDialogs extends Dialogs {
  /** Answers one confirmation, and then returns to true. */
  nextAnswer: boolean;
  readonly confirmations: Confirmation[];
}

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    nextAnswer: true,
    confirmations: [],
    async confirmAction(confirmation) {
      const answer = dialogs.nextAnswer;
      dialogs.nextAnswer = true;
      dialogs.confirmations.push(confirmation);
      return answer;
    },
  };
  return dialogs;
}
