import {add} from 'date-fns';
import {
  type Entitlement,
  isPremiumActive,
  NO_ENTITLEMENT,
  PRODUCT_IDS,
} from '../../src/domain/entitlement';
import {
  type Billing,
  BillingError,
  type Product,
} from '../../src/services/billing';
import type {Clock} from '../../src/services/clock';
import type {KeyValueStorage} from '../../src/services/storage';
import {DEV_RECEIPT} from '../server/devReceiptVerifier';
import {createListenerSet} from './listenerSet';

export const SLOW_RESPONSE_MS = 8000;

const ACCOUNT_KEY = 'fakeBilling.account';
const PRODUCTS: Product[] = [
  {
    id: PRODUCT_IDS.month,
    period: 'month',
    localizedPrice: '$4.99',
    freeTrial: null,
  },
  {
    id: PRODUCT_IDS.year,
    period: 'year',
    localizedPrice: '$29.99',
    freeTrial: {count: 7, unit: 'day'},
  },
];

/**
 * 'cancel' and 'pending' apply to `purchase`, 'refuse' to `purchase` and
 * `restore`, and 'offline' and 'slow' to every call.
 */
export type BillingMode =
  'succeed' | 'cancel' | 'pending' | 'refuse' | 'offline' | 'slow';

export interface FakeBilling extends Billing {
  mode: BillingMode;
  /** Completes the pending purchase, if any, and calls the purchase listeners. */
  approvePendingPurchase(): Promise<void>;
  /** Adds one period to the subscription, if any, and calls the purchase listeners. */
  renewSubscription(): Promise<void>;
  /** Expires the subscription now. As in the stores, no listener is called. */
  lapseSubscription(): Promise<void>;
  /** Removes the subscription. As in the stores, no listener is called. */
  refundSubscription(): Promise<void>;
  /** Withholds the subscription until `restore` or the next purchase. */
  simulateReinstall(): Promise<void>;
}

interface StoreAccount {
  subscription: {product: Product; expiresAt: number} | null;
  pendingProduct: Product | null;
  isTrialEligible: boolean;
  isRestoreRequired: boolean;
}

const NEW_ACCOUNT: StoreAccount = {
  subscription: null,
  pendingProduct: null,
  isTrialEligible: true,
  isRestoreRequired: false,
};

function listProducts({isTrialEligible}: StoreAccount): Product[] {
  return PRODUCTS.map(product => ({
    ...product,
    freeTrial: isTrialEligible ? product.freeTrial : null,
  }));
}

/** Returns the end of the trial of `product`, or of its period without a trial. */
function calculateExpiryMs(product: Product, startMs: number): number {
  const {count, unit} = product.freeTrial ?? {count: 1, unit: product.period};
  return add(startMs, {[`${unit}s`]: count}).getTime();
}

/** `storage` holds the store account, so that it outlives the process. */
export function createFakeBilling({
  clock,
  storage,
}: {
  clock: Clock;
  storage: KeyValueStorage;
}): FakeBilling {
  const purchaseListeners = createListenerSet<() => void>();

  function notifyPurchaseListeners(): void {
    purchaseListeners.getListeners().forEach(listener => listener());
  }

  async function loadAccount(): Promise<StoreAccount> {
    const json = await storage.getItem(ACCOUNT_KEY);
    return json === null ? NEW_ACCOUNT : (JSON.parse(json) as StoreAccount);
  }

  async function updateAccount(changes: Partial<StoreAccount>): Promise<void> {
    const account = {...(await loadAccount()), ...changes};
    await storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  }

  function startPeriod(product: Product, startMs: number): Promise<void> {
    return updateAccount({
      subscription: {
        product: {...product, freeTrial: null},
        expiresAt: calculateExpiryMs(product, startMs),
      },
      pendingProduct: null,
      isTrialEligible: false,
      isRestoreRequired: false,
    });
  }

  async function loadEntitlement(): Promise<Entitlement> {
    const {subscription, isRestoreRequired} = await loadAccount();
    if (subscription === null || isRestoreRequired) {
      return NO_ENTITLEMENT;
    }
    const entitlement = {premium: true, expiresAt: subscription.expiresAt};
    return isPremiumActive(entitlement, clock.getWallMs())
      ? entitlement
      : NO_ENTITLEMENT;
  }

  async function connectToStore(): Promise<void> {
    if (billing.mode === 'offline') {
      throw new BillingError('offline', 'The fake store is offline');
    }
    if (billing.mode === 'slow') {
      await new Promise<void>(resolve =>
        clock.setTimeout(resolve, SLOW_RESPONSE_MS),
      );
    }
  }

  async function authorizeTransaction(): Promise<void> {
    await connectToStore();
    if (billing.mode === 'refuse') {
      throw new BillingError('refused', 'The fake store refused the request');
    }
  }

  const billing: FakeBilling = {
    mode: 'succeed',
    async getProducts() {
      await connectToStore();
      return listProducts(await loadAccount());
    },
    async purchase(productId) {
      await authorizeTransaction();
      const product = listProducts(await loadAccount()).find(
        ({id}) => id === productId,
      );
      if (!product) {
        throw new BillingError('refused', `Unknown productId "${productId}"`);
      }
      if (billing.mode === 'cancel') {
        return {status: 'cancelled'};
      }
      if (billing.mode === 'pending') {
        await updateAccount({pendingProduct: product});
        return {status: 'pending'};
      }
      await startPeriod(product, clock.getWallMs());
      return {status: 'purchased', entitlement: await loadEntitlement()};
    },
    async restore() {
      await authorizeTransaction();
      await updateAccount({isRestoreRequired: false});
      return loadEntitlement();
    },
    async getEntitlement() {
      await connectToStore();
      return loadEntitlement();
    },
    async getReceipt() {
      const {premium} = await billing.getEntitlement();
      return premium ? DEV_RECEIPT : null;
    },
    addPurchaseListener: purchaseListeners.addListener,
    async approvePendingPurchase() {
      const {pendingProduct} = await loadAccount();
      if (pendingProduct) {
        await startPeriod(pendingProduct, clock.getWallMs());
        notifyPurchaseListeners();
      }
    },
    async renewSubscription() {
      const {subscription} = await loadAccount();
      if (subscription) {
        const startMs = Math.max(subscription.expiresAt, clock.getWallMs());
        await startPeriod(subscription.product, startMs);
        notifyPurchaseListeners();
      }
    },
    async lapseSubscription() {
      const {subscription} = await loadAccount();
      if (subscription) {
        await updateAccount({
          subscription: {...subscription, expiresAt: clock.getWallMs()},
        });
      }
    },
    refundSubscription: () => updateAccount({subscription: null}),
    simulateReinstall: () => updateAccount({isRestoreRequired: true}),
  };
  return billing;
}
