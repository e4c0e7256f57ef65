import type {Dialogs} from '../../../src/services/dialogs';
import {updateOutput} from '../state/outputSlice';
import type {PreviewStore} from '../state/previewStore';

/** A new confirmation dismisses the open one, as on Android. */
export function createPreviewDialogs(store: PreviewStore): Dialogs {
  return {
    confirmAction(confirmation) {
      store.getState().output.confirmation?.onResult(false);
      return new Promise(resolve => {
        function handleResult(isConfirmed: boolean): void {
          store.dispatch(updateOutput({confirmation: null}));
          resolve(isConfirmed);
        }
        store.dispatch(
          updateOutput({
            confirmation: {...confirmation, onResult: handleResult},
          }),
        );
      });
    },
  };
}
