import {SLOW_RESPONSE_MS} from '../../dev/standIns/fakeBilling';
import {NO_ENTITLEMENT, PRODUCT_IDS} from '../../src/domain/entitlement';
import {removePlan} from '../../src/store/planThunks';
import {
  checkPremium,
  purchasePremium,
  refreshEntitlement,
  restorePurchases,
} from '../../src/store/premiumThunks';
import {deferNextCall} from '../support/faults';
import {INTERVAL_PLAN} from '../support/plans';
import {
  launchHeadlessApp,
  launchIdleApp,
  launchRunningApp,
} from '../support/runScenarios';

const getStatus = app => app.dispatch(checkPremium());

async function lapseSubscription({services}) {
  await services.billing.lapseSubscription();
  services.device.returnToForeground();
  await services.flushPromises();
}

/** The cache has expired, and the slow store holds a renewal that the app has not seen. */
async function launchWithUncachedRenewal() {
  const app = await launchIdleApp({isPremium: true});
  const {billing, clock} = app.services;
  clock.setWallMs(app.getState().entitlement.expiresAt);
  await billing.purchase(PRODUCT_IDS.month);
  billing.mode = 'slow';
  return app;
}

test("caches the store's response at launch", async () => {
  const {services, getRows} = await launchIdleApp({isPremium: true});

  const {expiresAt} = await services.billing.getEntitlement();
  expect(await getRows('entitlement')).toMatchObject([
    {premium: 1, expiresAt, checkedAt: services.clock.getWallMs()},
  ]);
});

test("replaces a valid cache with the store's refusal", async () => {
  const app = await launchIdleApp({isPremium: true});

  await lapseSubscription(app);

  expect(await app.getRows('entitlement')).toMatchObject([
    {premium: 0, expiresAt: null},
  ]);
});

test.each([
  [-1, 'active'],
  [0, 'unconfirmed'],
])(
  'offline, %i ms from expiresAt, the status is %s',
  async (offsetMs, status) => {
    const app = await launchIdleApp({isPremium: true});
    app.services.billing.mode = 'offline';
    await app.dispatch(refreshEntitlement());

    app.services.clock.setWallMs(
      app.getState().entitlement.expiresAt + offsetMs,
    );

    expect(await getStatus(app)).toBe(status);
  },
);

test('extends the cache at a renewal event', async () => {
  const app = await launchIdleApp({isPremium: true});
  const {expiresAt} = app.getState().entitlement;

  await app.services.billing.renewSubscription();
  await app.services.flushPromises();

  expect(app.getState().entitlement.expiresAt).toBeGreaterThan(expiresAt);
});

describe('a slow store', () => {
  test('delays neither the launch nor a gate with a valid cache', async () => {
    const services = (
      await launchIdleApp({isPremium: true})
    ).services.killProcess();
    services.billing.mode = 'slow';

    const app = await launchHeadlessApp(services);

    expect(app.getState().launch).toBe('ready');
    expect(await getStatus(app)).toBe('active');
  });

  test('leaves an expired cache unconfirmed after 4 s', async () => {
    const app = await launchWithUncachedRenewal();

    const status = getStatus(app);
    await app.services.advanceTime(4000);

    expect(await status).toBe('unconfirmed');
  });

  test('confirms a retry with the late response to the first check', async () => {
    const app = await launchWithUncachedRenewal();
    getStatus(app);
    await app.services.advanceTime(SLOW_RESPONSE_MS - 1000);

    const status = getStatus(app);
    await app.services.advanceTime(4000);

    expect(await status).toBe('active');
  });

  test('does not undo a purchase with an older response', async () => {
    const app = await launchIdleApp();
    const sendResponse = deferNextCall(app.services.billing, 'getEntitlement');
    const refresh = app.dispatch(refreshEntitlement());
    await app.dispatch(purchasePremium(PRODUCT_IDS.month));

    sendResponse(NO_ENTITLEMENT);
    await refresh;

    expect(await getStatus(app)).toBe('active');
  });

  test('does not lose the later of two overlapping responses', async () => {
    const app = await launchIdleApp({isPremium: true});
    const sendResponse = deferNextCall(app.services.billing, 'getEntitlement');
    const refreshes = [
      app.dispatch(refreshEntitlement()),
      app.dispatch(refreshEntitlement()),
    ];

    sendResponse(NO_ENTITLEMENT);
    await Promise.all(refreshes);

    expect(await getStatus(app)).toBe('active');
  });
});

describe('a purchase', () => {
  let app;

  beforeEach(async () => {
    app = await launchIdleApp();
  });

  function buyInMode(mode) {
    app.services.billing.mode = mode;
    return app.dispatch(purchasePremium(PRODUCT_IDS.year));
  }

  test.each([
    ['succeed', 'purchased', 'active'],
    ['cancel', 'cancelled', 'inactive'],
    ['pending', 'pending', 'inactive'],
  ])('in mode "%s" is %s, and Premium is %s', async (mode, result, status) => {
    expect(await buyInMode(mode)).toBe(result);
    expect(await getStatus(app)).toBe(status);
  });

  test.each([
    ['offline', 'offline'],
    ['refuse', 'refused'],
  ])('in mode "%s" rejects as %s', async (mode, reason) => {
    await expect(buyInMode(mode)).rejects.toMatchObject({reason});
  });

  test('that was pending unlocks Premium on approval', async () => {
    await buyInMode('pending');

    await app.services.billing.approvePendingPurchase();
    await app.services.flushPromises();

    expect(await getStatus(app)).toBe('active');
  });

  test('unlocks Premium when the cache cannot be written', async () => {
    app.services.sqlDriver.isWriteFailing = true;

    await buyInMode('succeed');

    expect(await getStatus(app)).toBe('active');
  });
});

test.each([
  [true, 'active'],
  [false, 'inactive'],
])(
  'Restore after a reinstall returns %s, and Premium is %s',
  async (isPremium, status) => {
    const {services} = await launchIdleApp({isPremium});
    const app = await launchHeadlessApp(await services.reinstallApp());

    expect(await app.dispatch(restorePurchases())).toBe(isPremium);
    expect(await getStatus(app)).toBe(status);
  },
);

test('expiry does not interrupt an interval run', async () => {
  const app = await launchRunningApp(90, {
    isPremium: true,
    plan: INTERVAL_PLAN,
  });

  await lapseSubscription(app);
  await app.runAtPace(360, 270);
  await app.saveRun();

  expect(await app.getRows('segmentResults')).toHaveLength(6);
});

test('a lapsed interval plan stays listed until it is deleted', async () => {
  const app = await launchIdleApp({isPremium: true, plans: [INTERVAL_PLAN]});
  await lapseSubscription(app);
  expect(await app.readQuery('getPlans')).toEqual([INTERVAL_PLAN]);

  await app.dispatch(removePlan(INTERVAL_PLAN.id));

  expect(await app.readQuery('getPlans')).toEqual([]);
});
