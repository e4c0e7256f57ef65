import {useCallback, useEffect, useState} from 'react';
import type {NoticeProps} from '../../components/Notice';
import {useServices} from '../../contexts/RuntimeContext';
import {BillingError, type Product} from '../../services/billing';
import {useAppDispatch} from '../../store/hooks';
import {purchasePremium, restorePurchases} from '../../store/premiumThunks';

type Operation = 'load' | 'buy' | 'restore';

const NOTICES = {
  offline: {
    title: "Can't reach the store",
    message: 'Check your internet connection.',
  },
  refused: {
    title: "The store couldn't complete that",
    message:
      'Check that you are signed in to your store account and that its payment method works.',
  },
  pending: {
    icon: 'hourglass-half',
    title: 'Your purchase is pending',
    message:
      'Premium unlocks by itself once the store approves the payment. You can close this page.',
  },
  nothingToRestore: {
    icon: 'circle-info',
    title: 'Nothing to restore',
    message:
      'This store account has no active subscription. If you used another account, sign in to that one.',
  },
} satisfies Record<string, NoticeProps>;

interface Paywall {
  products: Product[];
  /** The store request in progress. */
  operation: Operation | null;
  notice: NoticeProps | null;
  buyProduct: (productId: string) => void;
  restoreSubscription: () => void;
}

/** Runs the Paywall's store requests, and turns each outcome into a notice. */
export function usePaywall(): Paywall {
  const {billing} = useServices();
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Product[]>([]);
  const [operation, setOperation] = useState<Operation | null>('load');
  const [notice, setNotice] = useState<NoticeProps | null>(null);

  const runOperation = useCallback(async function runRequest(
    name: Operation,
    sendRequest: () => Promise<void>,
  ) {
    setOperation(name);
    setNotice(null);
    try {
      await sendRequest();
    } catch (error) {
      setNotice({
        ...NOTICES[error instanceof BillingError ? error.reason : 'refused'],
        actions: [
          {label: 'Try again', onPress: () => runRequest(name, sendRequest)},
        ],
      });
    }
    setOperation(null);
  }, []);

  const loadProducts = useCallback(
    async () => setProducts(await billing.getProducts()),
    [billing],
  );

  useEffect(() => {
    void runOperation('load', loadProducts);
  }, [runOperation, loadProducts]);

  const buyProduct = (productId: string) =>
    runOperation('buy', async () => {
      if ((await dispatch(purchasePremium(productId))) === 'pending') {
        setNotice(NOTICES.pending);
      }
    });

  const restoreSubscription = () =>
    runOperation('restore', async () => {
      if (!(await dispatch(restorePurchases()))) {
        // The first load may have failed, and this notice replaces its retry.
        await loadProducts();
        setNotice(NOTICES.nothingToRestore);
      }
    });

  return {products, operation, notice, buyProduct, restoreSubscription};
}
