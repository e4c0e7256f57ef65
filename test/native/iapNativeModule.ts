import {PRODUCT_IDS} from '../../src/domain/entitlement';

export const WALL_MS = Date.UTC(2026, 5, 15);
export const DAY_MS = 86_400_000;

const purchaseListeners = new Set();
const errorListeners = new Set();

/** Replaces the Nitro object, so that react-native-iap's real JavaScript runs on it. */
export const iapNativeModule = {
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  requestPurchase: jest.fn(),
  syncIOS: jest.fn(),
  addPurchaseUpdatedListener(listener, options) {
    const token = {
      listener,
      acceptsDuplicates: options?.dedupeTransactionIOS === false,
    };
    purchaseListeners.add(token);
    return token;
  },
  removePurchaseUpdatedListener: token => purchaseListeners.delete(token),
  addPurchaseErrorListener: listener => errorListeners.add(listener),
  removePurchaseErrorListener: listener => errorListeners.delete(listener),
};

export function emitPurchase(purchase, {isDuplicate = false} = {}) {
  for (const {listener, acceptsDuplicates} of purchaseListeners) {
    if (acceptsDuplicates || !isDuplicate) {
      listener(purchase);
    }
  }
}

export function emitPurchaseError(code) {
  errorListeners.forEach(listener =>
    listener({code, message: code, responseCode: -1}),
  );
}

/** A native rejection carries its code as JSON in the message. */
export function createNativeError(code) {
  return new Error(JSON.stringify({code, message: code}));
}

export function setOwnedPurchases(purchases) {
  iapNativeModule.getAvailablePurchases.mockImplementation(
    async ({ios, android}) => {
      if (android) {
        return android.type === 'subs' ? purchases : [];
      }
      return purchases.filter(
        purchase =>
          !ios.onlyIncludeActiveItemsIOS ||
          purchase.expirationDateIOS > WALL_MS,
      );
    },
  );
}

const BASE_PURCHASE = {
  id: '2000000001',
  transactionId: '2000000001',
  productId: PRODUCT_IDS.month,
  transactionDate: WALL_MS,
  purchaseState: 'purchased',
  quantity: 1,
  isAutoRenewing: true,
};

export function createAppStorePurchase(overrides = {}) {
  return {
    ...BASE_PURCHASE,
    store: 'apple',
    purchaseToken: 'apple-jws',
    expirationDateIOS: WALL_MS + 30 * DAY_MS,
    ...overrides,
  };
}

export function createPlayPurchase(overrides = {}) {
  return {
    ...BASE_PURCHASE,
    store: 'google',
    purchaseToken: 'play-token',
    isAcknowledgedAndroid: false,
    ...overrides,
  };
}

export function createProduct(platform, offers = [], overrides = {}) {
  return {
    id: PRODUCT_IDS.month,
    title: 'Premium',
    description: 'Intervals and AI summaries',
    type: 'subs',
    platform,
    displayPrice: '4,99 €',
    subscriptionGroupIdIOS: '21000001',
    subscriptionOffers: JSON.stringify(offers),
    ...overrides,
  };
}
