import {Platform} from 'react-native';
import {createSimulatedClock} from '../../dev/simulation/simulatedClock';
import {NO_ENTITLEMENT, PRODUCT_IDS} from '../../src/domain/entitlement';
import {BillingError} from '../../src/services/billing';
import {createStoreBilling} from '../../src/services/native/storeBilling';
import {
  createAppStorePurchase,
  createNativeError,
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

const PLAY_ENTITLEMENT = {premium: true, expiresAt: WALL_MS + 7 * DAY_MS};
const APP_STORE_ENTITLEMENT = {premium: true, expiresAt: WALL_MS + 30 * DAY_MS};
const ONE_WEEK_TRIAL = {
  paymentMode: 'free-trial',
  period: {unit: 'week', value: 1},
  periodCount: 1,
};
const APP_STORE_TRIAL = {...ONE_WEEK_TRIAL, id: '', type: 'introductory'};
const PLAY_BASE_PLAN = {
  id: 'monthly',
  basePlanIdAndroid: 'monthly',
  offerTokenAndroid: 'base-token',
  paymentMode: 'pay-as-you-go',
};
const PLAY_TRIAL = {
  ...PLAY_BASE_PLAN,
  ...ONE_WEEK_TRIAL,
  id: 'trial',
  offerTokenAndroid: 'trial-token',
  displayPrice: 'Free',
};

function createBilling(platform, offers = []) {
  Platform.OS = platform;
  nativeModule.fetchProducts.mockResolvedValue([
    createProduct(platform, offers),
  ]);
  return createStoreBilling(createSimulatedClock({wallMs: WALL_MS}));
}

/** `requestPurchase` resolves first, and `emitOutcome` runs later. */
function purchaseMonthly(billing, emitOutcome) {
  nativeModule.requestPurchase.mockImplementation(async () => {
    flushPromises().then(emitOutcome);
    return [];
  });
  return billing.purchase(PRODUCT_IDS.month);
}

const emitPlayPurchase = () => emitPurchase(createPlayPurchase());
const emitCancellation = () => emitPurchaseError('user-cancelled');

beforeEach(() => {
  jest.resetAllMocks();
  // The library logs every store error.
  jest.spyOn(console, 'error').mockImplementation();
  nativeModule.initConnection.mockResolvedValue(true);
  nativeModule.finishTransaction.mockResolvedValue(true);
  nativeModule.getPendingTransactionsIOS.mockResolvedValue([]);
  nativeModule.syncIOS.mockResolvedValue(true);
  setOwnedPurchases([]);
});

describe('getProducts', () => {
  test('returns the recurring price and the trial of a Google Play product', async () => {
    const billing = createBilling('android', [PLAY_BASE_PLAN, PLAY_TRIAL]);
    expect(await billing.getProducts()).toEqual([
      {
        id: PRODUCT_IDS.month,
        period: 'month',
        localizedPrice: '4,99 €',
        freeTrial: {count: 1, unit: 'week'},
      },
    ]);
  });

  test('returns no trial when Google Play lists only the base plan', async () => {
    const [product] = await createBilling('android', [
      PLAY_BASE_PLAN,
    ]).getProducts();
    expect(product.freeTrial).toBeNull();
  });

  test('converts a trial of P4W2D to 30 days', async () => {
    const offer = {
      ...PLAY_TRIAL,
      period: {unit: 'week', value: 4},
      pricingPhasesAndroid: {pricingPhaseList: [{billingPeriod: 'P4W2D'}]},
    };
    const [product] = await createBilling('android', [offer]).getProducts();
    expect(product.freeTrial).toEqual({count: 30, unit: 'day'});
  });

  test.each([
    [true, {count: 1, unit: 'week'}],
    [false, null],
  ])(
    'with App Store eligibility %p, returns the trial %j',
    async (isEligible, expectedTrial) => {
      nativeModule.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);
      const [product] = await createBilling('ios', [
        APP_STORE_TRIAL,
      ]).getProducts();
      expect(product.freeTrial).toEqual(expectedTrial);
    },
  );

  test('omits the placeholder for a product that Google Play does not sell', async () => {
    const billing = createBilling('android');
    nativeModule.fetchProducts.mockResolvedValue([
      createProduct('android', [], {
        displayPrice: '',
        productStatusAndroid: 'not-found',
      }),
      createProduct('android', [PLAY_BASE_PLAN], {id: PRODUCT_IDS.year}),
    ]);
    expect(await billing.getProducts()).toMatchObject([{period: 'year'}]);
  });

  test('rejects when the store lists no product', async () => {
    const billing = createBilling('ios');
    nativeModule.fetchProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toMatchObject({
      reason: 'refused',
    });
  });

  test('rejects as offline when the product query fails', async () => {
    const billing = createBilling('ios');
    nativeModule.fetchProducts.mockRejectedValue(
      createNativeError('query-product'),
    );
    await expect(billing.getProducts()).rejects.toMatchObject({
      reason: 'offline',
    });
  });
});

describe('purchase', () => {
  test('returns the entitlement of a Google Play purchase', async () => {
    const result = await purchaseMonthly(
      createBilling('android'),
      emitPlayPurchase,
    );
    expect(result).toEqual({
      status: 'purchased',
      entitlement: PLAY_ENTITLEMENT,
    });
  });

  test.each([false, true])(
    'returns the entitlement of an App Store transaction (isDuplicate: %p)',
    async isDuplicate => {
      const result = await purchaseMonthly(createBilling('ios'), () =>
        emitPurchase(createAppStorePurchase(), {isDuplicate}),
      );
      expect(result).toEqual({
        status: 'purchased',
        entitlement: APP_STORE_ENTITLEMENT,
      });
    },
  );

  test.each([
    ['trial-token', [PLAY_BASE_PLAN, PLAY_TRIAL]],
    [
      'base-token',
      [{...PLAY_TRIAL, paymentMode: 'pay-up-front'}, PLAY_BASE_PLAN],
    ],
  ])(
    'sends %s for the offer that getProducts describes',
    async (offerToken, offers) => {
      await purchaseMonthly(createBilling('android', offers), emitPlayPurchase);
      const [request] = nativeModule.requestPurchase.mock.lastCall;
      expect(request.google.subscriptionOffers).toEqual([
        {sku: PRODUCT_IDS.month, offerToken},
      ]);
    },
  );

  test('finishes the purchase without consuming it', async () => {
    await purchaseMonthly(createBilling('android'), emitPlayPurchase);
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith({
      android: {purchaseToken: 'play-token', isConsumable: false},
    });
  });

  test('succeeds although finishing fails', async () => {
    nativeModule.finishTransaction.mockResolvedValue({
      responseCode: -1,
      code: 'network-error',
      message: 'Network error',
    });
    const result = await purchaseMonthly(
      createBilling('android'),
      emitPlayPurchase,
    );
    expect(result.status).toBe('purchased');
  });

  test('leaves a pending Google Play purchase unfinished', async () => {
    const result = await purchaseMonthly(createBilling('android'), () =>
      emitPurchase(createPlayPurchase({purchaseState: 'pending'})),
    );
    expect(result).toEqual({status: 'pending'});
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('converts the error %s to the status %s', async (code, status) => {
    const result = await purchaseMonthly(createBilling('ios'), () =>
      emitPurchaseError(code),
    );
    expect(result).toEqual({status});
  });

  test.each([
    ['network-error', 'offline'],
    ['billing-unavailable', 'refused'],
  ])('rejects the error %s as %s', async (code, reason) => {
    const result = purchaseMonthly(createBilling('android'), () =>
      emitPurchaseError(code),
    );
    await expect(result).rejects.toMatchObject({reason});
  });

  test('ignores a purchase event of another product', async () => {
    const result = await purchaseMonthly(createBilling('ios'), () => {
      emitPurchase(createAppStorePurchase({productId: PRODUCT_IDS.year}));
      emitCancellation();
    });
    expect(result).toEqual({status: 'cancelled'});
  });

  test('rejects an expired transaction', async () => {
    const result = purchaseMonthly(createBilling('ios'), () =>
      emitPurchase(createAppStorePurchase({expirationDateIOS: WALL_MS - 1})),
    );
    await expect(result).rejects.toThrow('inactive purchase');
  });

  test('rejects a product that the store does not list', async () => {
    await expect(
      createBilling('ios').purchase(PRODUCT_IDS.year),
    ).rejects.toThrow(PRODUCT_IDS.year);
  });

  test('rejects a second purchase while one is in progress', async () => {
    const billing = createBilling('android');
    const firstResult = purchaseMonthly(billing, emitCancellation);
    await expect(billing.purchase(PRODUCT_IDS.month)).rejects.toThrow(
      'in progress',
    );
    await firstResult;
  });

  test('accepts a purchase after a cancelled one', async () => {
    const billing = createBilling('android');
    await purchaseMonthly(billing, emitCancellation);
    const result = await purchaseMonthly(billing, emitPlayPurchase);
    expect(result.status).toBe('purchased');
  });
});

describe('getEntitlement', () => {
  test('expires 7 days after a Google Play check', async () => {
    setOwnedPurchases([createPlayPurchase()]);
    expect(await createBilling('android').getEntitlement()).toEqual(
      PLAY_ENTITLEMENT,
    );
  });

  test('expires with the App Store transaction', async () => {
    setOwnedPurchases([createAppStorePurchase()]);
    expect(await createBilling('ios').getEntitlement()).toEqual(
      APP_STORE_ENTITLEMENT,
    );
  });

  test('lasts until the end of an App Store grace period', async () => {
    const expiresAt = WALL_MS + 5 * DAY_MS;
    setOwnedPurchases([
      createAppStorePurchase({
        expirationDateIOS: WALL_MS - DAY_MS,
        renewalInfoIOS: {gracePeriodExpirationDate: expiresAt},
      }),
    ]);
    expect(await createBilling('ios').getEntitlement()).toEqual({
      premium: true,
      expiresAt,
    });
  });

  test.each([
    ['expired', 'ios', createAppStorePurchase({expirationDateIOS: WALL_MS})],
    ['refunded', 'ios', createAppStorePurchase({revocationDateIOS: WALL_MS})],
    ['upgraded', 'ios', createAppStorePurchase({isUpgradedIOS: true})],
    ['pending', 'android', createPlayPurchase({purchaseState: 'pending'})],
    ['suspended', 'android', createPlayPurchase({isSuspendedAndroid: true})],
    ['of another product', 'android', createPlayPurchase({productId: 'other'})],
  ])(
    'grants nothing for a purchase that is %s',
    async (_, platform, purchase) => {
      setOwnedPurchases([purchase]);
      expect(await createBilling(platform).getEntitlement()).toEqual(
        NO_ENTITLEMENT,
      );
    },
  );

  test('finishes only the paid, unacknowledged Google Play purchases', async () => {
    setOwnedPurchases([
      createPlayPurchase({purchaseToken: 'unfinished'}),
      createPlayPurchase({isAcknowledgedAndroid: true}),
      createPlayPurchase({purchaseState: 'pending'}),
    ]);
    await createBilling('android').getEntitlement();
    expect(nativeModule.finishTransaction.mock.calls).toMatchObject([
      [{android: {purchaseToken: 'unfinished'}}],
    ]);
  });

  test('finishes unfinished App Store transactions', async () => {
    const purchase = createAppStorePurchase();
    nativeModule.getPendingTransactionsIOS.mockResolvedValue([purchase]);
    await createBilling('ios').getEntitlement();
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith({
      ios: {transactionId: purchase.id},
    });
  });

  test('rejects when the purchase query fails', async () => {
    nativeModule.getAvailablePurchases.mockRejectedValue(
      createNativeError('service-disconnected'),
    );
    await expect(
      createBilling('android').getEntitlement(),
    ).rejects.toMatchObject({reason: 'offline'});
  });

  test('connects again after a failed connection', async () => {
    nativeModule.initConnection.mockRejectedValueOnce(
      createNativeError('init-connection'),
    );
    const billing = createBilling('android');
    await expect(billing.getEntitlement()).rejects.toBeInstanceOf(BillingError);
    await billing.getEntitlement();
    expect(nativeModule.initConnection).toHaveBeenCalledTimes(2);
  });
});

describe('restore', () => {
  test('reads the entitlement after the App Store sync', async () => {
    nativeModule.syncIOS.mockImplementation(async () => {
      setOwnedPurchases([createAppStorePurchase()]);
      return true;
    });
    expect(await createBilling('ios').restore()).toEqual(APP_STORE_ENTITLEMENT);
  });

  test('returns the current entitlement when the sign-in is cancelled', async () => {
    nativeModule.syncIOS.mockRejectedValue(createNativeError('user-cancelled'));
    expect(await createBilling('ios').restore()).toEqual(NO_ENTITLEMENT);
  });

  test('rejects as offline when the sync has no network', async () => {
    nativeModule.syncIOS.mockRejectedValue(createNativeError('network-error'));
    await expect(createBilling('ios').restore()).rejects.toMatchObject({
      reason: 'offline',
    });
  });
});

describe('getReceipt', () => {
  test('returns the token of the latest active purchase', async () => {
    setOwnedPurchases([
      createAppStorePurchase({transactionDate: WALL_MS - DAY_MS}),
      createAppStorePurchase({purchaseToken: 'latest-jws'}),
    ]);
    expect(await createBilling('ios').getReceipt()).toBe('latest-jws');
  });

  test('returns null without a subscription', async () => {
    expect(await createBilling('android').getReceipt()).toBeNull();
  });
});

describe('addPurchaseListener', () => {
  const listener = jest.fn();
  let billing;
  let unsubscribe;

  beforeEach(() => {
    billing = createBilling('android');
    unsubscribe = billing.addPurchaseListener(listener);
  });
  afterEach(() => unsubscribe());

  test('reports a purchase that completes outside `purchase`', () => {
    emitPlayPurchase();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not report the outcome of `purchase`', async () => {
    await purchaseMonthly(billing, emitPlayPurchase);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribe', () => {
    unsubscribe();
    emitPlayPurchase();
    expect(listener).not.toHaveBeenCalled();
  });
});
