import {PRODUCT_IDS} from '../../src/domain/entitlement';
import {
  APP_STORE_TRIAL,
  createBilling,
  PLAY_BASE_PLAN,
  PLAY_TRIAL,
  resetNativeModule,
} from './billingFixtures';
import {
  createNativeError,
  createProduct,
  iapNativeModule as nativeModule,
} from './iapNativeModule';

beforeEach(resetNativeModule);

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
