import {Platform} from 'react-native';
import {createSimulatedClock} from '../../dev/simulation/simulatedClock';
import {PRODUCT_IDS} from '../../src/domain/entitlement';
import {createStoreBilling} from '../../src/services/native/storeBilling';
import {
  createPlayPurchase,
  createProduct,
  DAY_MS,
  emitPurchase,
  emitPurchaseError,
  iapNativeModule as nativeModule,
  setOwnedPurchases,
  WALL_MS,
} from './iapNativeModule';
import {flushPromises} from './nativeModules';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => require('./iapNativeModule').iapNativeModule,
  },
}));

export const PLAY_ENTITLEMENT = {
  premium: true,
  expiresAt: WALL_MS + 7 * DAY_MS,
};
export const APP_STORE_ENTITLEMENT = {
  premium: true,
  expiresAt: WALL_MS + 30 * DAY_MS,
};
const ONE_WEEK_TRIAL = {
  paymentMode: 'free-trial',
  period: {unit: 'week', value: 1},
  periodCount: 1,
};
export const APP_STORE_TRIAL = {
  ...ONE_WEEK_TRIAL,
  id: '',
  type: 'introductory',
};
export const PLAY_BASE_PLAN = {
  id: 'monthly',
  basePlanIdAndroid: 'monthly',
  offerTokenAndroid: 'base-token',
  paymentMode: 'pay-as-you-go',
};
export const PLAY_TRIAL = {
  ...PLAY_BASE_PLAN,
  ...ONE_WEEK_TRIAL,
  id: 'trial',
  offerTokenAndroid: 'trial-token',
  displayPrice: 'Free',
};

export function createBilling(platform, offers = []) {
  Platform.OS = platform;
  nativeModule.fetchProducts.mockResolvedValue([
    createProduct(platform, offers),
  ]);
  return createStoreBilling(createSimulatedClock({wallMs: WALL_MS}));
}

/** `requestPurchase` resolves first, and `emitOutcome` runs later. */
export function purchaseMonthly(billing, emitOutcome) {
  nativeModule.requestPurchase.mockImplementation(async () => {
    flushPromises().then(emitOutcome);
    return [];
  });
  return billing.purchase(PRODUCT_IDS.month);
}

export const emitPlayPurchase = () => emitPurchase(createPlayPurchase());
export const emitCancellation = () => emitPurchaseError('user-cancelled');

export function resetNativeModule() {
  jest.resetAllMocks();
  // The library logs every store error.
  jest.spyOn(console, 'error').mockImplementation();
  nativeModule.initConnection.mockResolvedValue(true);
  nativeModule.finishTransaction.mockResolvedValue(true);
  nativeModule.getPendingTransactionsIOS.mockResolvedValue([]);
  nativeModule.syncIOS.mockResolvedValue(true);
  setOwnedPurchases([]);
}
