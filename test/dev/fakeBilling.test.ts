import {createSimulatedClock} from '../../dev/simulation/simulatedClock';
import {
  createFakeBilling,
  SLOW_RESPONSE_MS,
} from '../../dev/standIns/fakeBilling';
import {NO_ENTITLEMENT, PRODUCT_IDS} from '../../src/domain/entitlement';
import {createFakeKeyValueStorage} from '../fakes/fakeKeyValueStorage';

let clock;
let storage;
let billing;
let purchaseListener;

function getNoonMs(date) {
  return new Date(`${date}T12:00`).getTime();
}

function createEntitlement(expiryDate) {
  return {premium: true, expiresAt: getNoonMs(expiryDate)};
}

beforeEach(() => {
  clock = createSimulatedClock({wallMs: getNoonMs('2026-06-15')});
  storage = createFakeKeyValueStorage();
  billing = createFakeBilling({clock, storage});
  purchaseListener = jest.fn();
  billing.addPurchaseListener(purchaseListener);
});

describe('without a subscription', () => {
  it('has no receipt', async () => {
    expect(await billing.getReceipt()).toBeNull();
  });

  it('has nothing to restore', async () => {
    expect(await billing.restore()).toEqual(NO_ENTITLEMENT);
  });

  it.each([
    ['one month for the monthly product', PRODUCT_IDS.month, '2026-07-15'],
    ['the trial for the yearly product', PRODUCT_IDS.year, '2026-06-22'],
  ])('grants %s', async (_description, productId, expiryDate) => {
    expect(await billing.purchase(productId)).toEqual({
      status: 'purchased',
      entitlement: createEntitlement(expiryDate),
    });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
  ])('grants nothing in mode %s', async (mode, status) => {
    billing.mode = mode;
    expect(await billing.purchase(PRODUCT_IDS.month)).toEqual({status});
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it.each([
    ['refuse', 'refused'],
    ['offline', 'offline'],
  ])('rejects a purchase in mode %s', async (mode, reason) => {
    billing.mode = mode;
    await expect(billing.purchase(PRODUCT_IDS.month)).rejects.toMatchObject({
      reason,
    });
  });

  it('refuses an unknown productId', async () => {
    await expect(billing.purchase('lifetime')).rejects.toMatchObject({
      reason: 'refused',
    });
  });

  it('responds after SLOW_RESPONSE_MS in mode slow', async () => {
    billing.mode = 'slow';
    const onResponse = jest.fn();
    const response = billing.getProducts().then(onResponse);
    clock.advanceBy(SLOW_RESPONSE_MS - 1);
    await new Promise(setImmediate);
    expect(onResponse).not.toHaveBeenCalled();
    clock.advanceBy(1);
    await response;
    expect(onResponse).toHaveBeenCalled();
  });

  it('grants and reports a pending purchase when it is approved', async () => {
    billing.mode = 'pending';
    await billing.purchase(PRODUCT_IDS.month);
    await billing.approvePendingPurchase();
    expect(purchaseListener).toHaveBeenCalledTimes(1);
    expect(await billing.getEntitlement()).toEqual(
      createEntitlement('2026-07-15'),
    );
  });
});

describe('with a monthly subscription', () => {
  beforeEach(() => billing.purchase(PRODUCT_IDS.month));

  it('returns the receipt that the dev server accepts', async () => {
    expect(await billing.getReceipt()).toBe('dev-premium');
  });

  it('offers no trial', async () => {
    expect(await billing.getProducts()).toMatchObject([
      {freeTrial: null},
      {freeTrial: null},
    ]);
  });

  it('shares the account with a new instance on the same storage', async () => {
    expect(await createFakeBilling({clock, storage}).getEntitlement()).toEqual(
      createEntitlement('2026-07-15'),
    );
  });

  it('expires at the end of the period', async () => {
    clock.setWallMs(getNoonMs('2026-07-15'));
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('adds a month and reports it on renewal', async () => {
    await billing.renewSubscription();
    expect(purchaseListener).toHaveBeenCalledTimes(1);
    expect(await billing.getEntitlement()).toEqual(
      createEntitlement('2026-08-15'),
    );
  });

  it.each(['lapseSubscription', 'refundSubscription'])(
    'ends premium without an event on %s',
    async methodName => {
      await billing[methodName]();
      expect(purchaseListener).not.toHaveBeenCalled();
      expect(await billing.restore()).toEqual(NO_ENTITLEMENT);
    },
  );

  it('withholds the subscription after a reinstall until restore', async () => {
    await billing.simulateReinstall();
    expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
    await billing.restore();
    expect(await billing.getEntitlement()).toEqual(
      createEntitlement('2026-07-15'),
    );
  });
});
