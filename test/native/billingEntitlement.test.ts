import {NO_ENTITLEMENT} from '../../src/domain/entitlement';
import {BillingError} from '../../src/services/billing';
import {
  APP_STORE_ENTITLEMENT,
  createBilling,
  emitPlayPurchase,
  PLAY_ENTITLEMENT,
  purchaseMonthly,
  resetNativeModule,
} from './billingFixtures';
import {
  createAppStorePurchase,
  createNativeError,
  createPlayPurchase,
  DAY_MS,
  iapNativeModule as nativeModule,
  setOwnedPurchases,
  WALL_MS,
} from './iapNativeModule';

beforeEach(resetNativeModule);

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
