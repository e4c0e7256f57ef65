import {showToast} from '../../components/ToastHost';
import {useAppDispatch} from '../../store/hooks';
import {restorePurchases} from '../../store/premiumThunks';
import {useAsyncAction} from './useAsyncAction';

/** Restores outside the Paywall, and reports the result in a toast. */
export function useRestorePurchases(): [
  handler: () => Promise<void>,
  isBusy: boolean,
] {
  const dispatch = useAppDispatch();
  return useAsyncAction(async () => {
    const isRestored = await dispatch(restorePurchases());
    showToast(
      'info',
      isRestored
        ? 'Premium is restored.'
        : 'This store account has no subscription to restore.',
    );
  }, "Couldn't reach the store. Check your connection and try again.");
}
