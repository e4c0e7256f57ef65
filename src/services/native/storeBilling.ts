import {
  ErrorCode,
  type EventSubscription,
  initConnection,
  parseErrorStringToJsonObj,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import type {Entitlement} from '../../domain/entitlement';
import {type Billing, BillingError, type PurchaseResult} from '../billing';
import type {Clock} from '../clock';
import {fetchStoreProducts, type StoreProduct} from './storeProducts';
import {
  convertToEntitlement,
  fetchActivePurchase,
  finishPurchase,
  finishRemainingPurchases,
} from './storePurchases';

const OFFLINE_CODES = new Set<string>([
  ErrorCode.NetworkError,
  ErrorCode.QueryProduct,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
]);

/** Connects first: Google Play drops idle connections, and an open one is reused. */
async function callStore<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await initConnection();
    return await operation();
  } catch (error) {
    // Some library functions rethrow the native error, whose message is JSON.
    const {code, message} = parseErrorStringToJsonObj(error);
    throw new BillingError(
      OFFLINE_CODES.has(code) ? 'offline' : 'refused',
      message,
    );
  }
}

/** The outcome is an event: `requestPurchase` also resolves on cancel or failure. */
function showPurchaseSheet({
  product: {id: sku},
  offerToken,
}: StoreProduct): Promise<Purchase> {
  let subscriptions: EventSubscription[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    subscriptions = [
      purchaseUpdatedListener(
        purchase => purchase.productId === sku && resolve(purchase),
        // Buying an active subscription again repeats its transaction.
        {dedupeTransactionIOS: false},
      ),
      purchaseErrorListener(reject),
    ];
    requestPurchase({
      type: 'subs',
      request: {
        apple: {sku},
        google: {
          skus: [sku],
          subscriptionOffers: offerToken ? [{sku, offerToken}] : [],
        },
      },
    }).catch(reject);
  }).finally(() =>
    subscriptions.forEach(subscription => subscription.remove()),
  );
}

export function createStoreBilling(clock: Clock): Billing {
  let isPurchasing = false;

  async function fetchEntitlement(): Promise<Entitlement> {
    await finishRemainingPurchases();
    const wallMs = clock.getWallMs();
    return convertToEntitlement(await fetchActivePurchase(wallMs), wallMs);
  }

  async function completePurchase(purchase: Purchase): Promise<PurchaseResult> {
    if (purchase.purchaseState === 'pending') {
      return {status: 'pending'};
    }
    await finishPurchase(purchase);
    const entitlement = convertToEntitlement(purchase, clock.getWallMs());
    if (!entitlement.premium) {
      throw new Error(
        `The store returned an inactive purchase of "${purchase.productId}"`,
      );
    }
    return {status: 'purchased', entitlement};
  }

  async function purchaseProduct(productId: string): Promise<PurchaseResult> {
    const storeProduct = (await fetchStoreProducts()).find(
      ({product}) => product.id === productId,
    );
    if (!storeProduct) {
      throw new Error(`The store does not list productId "${productId}"`);
    }
    try {
      return await completePurchase(await showPurchaseSheet(storeProduct));
    } catch (error) {
      switch (parseErrorStringToJsonObj(error).code) {
        case ErrorCode.UserCancelled:
          return {status: 'cancelled'};
        case ErrorCode.DeferredPayment:
          return {status: 'pending'};
        default:
          throw error;
      }
    }
  }

  async function restoreEntitlement(): Promise<Entitlement> {
    await restorePurchases().catch((error: unknown) => {
      // Cancelling the App Store sign-in is not a failure.
      if (parseErrorStringToJsonObj(error).code !== ErrorCode.UserCancelled) {
        throw error;
      }
    });
    return fetchEntitlement();
  }

  return {
    getProducts: async () =>
      (await callStore(fetchStoreProducts)).map(({product}) => product),
    async purchase(productId) {
      if (isPurchasing) {
        throw new BillingError('refused', 'Another purchase is in progress');
      }
      isPurchasing = true;
      try {
        return await callStore(() => purchaseProduct(productId));
      } finally {
        isPurchasing = false;
      }
    },
    restore: () => callStore(restoreEntitlement),
    getEntitlement: () => callStore(fetchEntitlement),
    async getReceipt() {
      const purchase = await callStore(() =>
        fetchActivePurchase(clock.getWallMs()),
      );
      return purchase?.purchaseToken ?? null;
    },
    addPurchaseListener(listener) {
      const subscription = purchaseUpdatedListener(() => {
        if (!isPurchasing) {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
