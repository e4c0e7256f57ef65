import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useRuntime, useServices} from '../../contexts/RuntimeContext';
import {isPremiumActive} from '../../domain/entitlement';
import {useAppNavigation} from '../../navigation/routes';
import type {Confirmation} from '../../services/dialogs';
import {useAppSelector} from '../../store/hooks';
import {checkPremium} from '../../store/premiumThunks';

const RETRY_CONFIRMATION: Confirmation = {
  title: 'Confirm your subscription',
  message:
    "We couldn't reach the store to check that Premium has renewed. Connect to the internet and try again.",
  confirmLabel: 'Try again',
  cancelLabel: 'Not now',
  isDestructive: false,
};

export function useIsPremium(): boolean {
  const {clock} = useServices();
  return useAppSelector(state =>
    isPremiumActive(state.entitlement, clock.getWallMs()),
  );
}

/**
 * Returns a function that runs `action` for a subscriber. Anyone else gets the
 * Paywall, and `action` runs if they come back from it subscribed.
 */
export function usePremiumGate(): (action: () => void) => Promise<void> {
  const {store, services} = useRuntime();
  const navigation = useAppNavigation();
  const deferredAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (
        isPremiumActive(
          store.getState().entitlement,
          services.clock.getWallMs(),
        )
      ) {
        deferredAction.current?.();
      }
      deferredAction.current = null;
    }, [store, services]),
  );

  return async function runWithPremium(action: () => void): Promise<void> {
    const status = await store.dispatch(checkPremium());
    if (status === 'active') {
      action();
    } else if (status === 'inactive') {
      deferredAction.current = action;
      navigation.navigate('Paywall');
    } else if (await services.dialogs.confirmAction(RETRY_CONFIRMATION)) {
      await runWithPremium(action);
    }
  };
}
