import {useServices} from '../../contexts/RuntimeContext';
import type {Confirmation} from '../../services/dialogs';
import {useAsyncAction} from './useAsyncAction';

interface ConfirmedActionOptions extends Omit<Confirmation, 'isDestructive'> {
  failureMessage: string;
}

/** Like `useAsyncAction`, but asks first, because `action` destroys data. */
export function useConfirmedAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  {failureMessage, ...confirmation}: ConfirmedActionOptions,
): [handler: (...args: Args) => Promise<void>, isBusy: boolean] {
  const {dialogs} = useServices();
  return useAsyncAction(async (...args: Args) => {
    if (await dialogs.confirmAction({...confirmation, isDestructive: true})) {
      await action(...args);
    }
  }, failureMessage);
}
