import {PRODUCT_IDS} from '../../src/domain/entitlement';
import {
  APP_STORE_ENTITLEMENT,
  createBilling,
  emitCancellation,
  emitPlayPurchase,
  PLAY_BASE_PLAN,
  PLAY_ENTITLEMENT,
  PLAY_TRIAL,
  purchaseMonthly,
  resetNativeModule,
} from './billingFixtures';
import {
  createAppStorePurchase,
  createPlayPurchase,
  emitPurchase,
  emitPurchaseError,
  iapNativeModule as nativeModule,
  WALL_MS,
} from './iapNativeModule';

beforeEach(resetNativeModule);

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
