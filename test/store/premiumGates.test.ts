import {PRODUCT_IDS} from '../../src/domain/entitlement';
import {requestAiSummary} from '../../src/store/aiSummaryThunks';
import {savePlan} from '../../src/store/planThunks';
import {purchasePremium} from '../../src/store/premiumThunks';
import {INTERVAL_PLAN, STEADY_PLAN} from '../support/plans';
import {
  launchAppWithSavedRun,
  launchHeadlessApp,
  launchIdleApp,
} from '../support/runScenarios';

const DAY_MS = 86_400_000;

const buyMonth = app => app.dispatch(purchasePremium(PRODUCT_IDS.month));

function advanceDays({services: {clock}}, dayCount) {
  clock.setWallMs(clock.getWallMs() + dayCount * DAY_MS);
}

async function relaunchOffline(app, dayCount) {
  await buyMonth(app);
  const services = app.services.killProcess(dayCount * DAY_MS);
  services.billing.mode = 'offline';
  return launchHeadlessApp(services);
}

/** Each takes a free app, and returns the next launch if it needs one. */
const SUBSCRIPTION_STATES = {
  free: async () => {},
  premium: async app => {
    await buyMonth(app);
  },
  lapsed: async app => {
    await buyMonth(app);
    advanceDays(app, 40);
  },
  'offline with a valid cache': app => relaunchOffline(app, 20),
  'offline with an expired cache': app => relaunchOffline(app, 40),
  pending: async app => {
    app.services.billing.mode = 'pending';
    await buyMonth(app);
  },
  refunded: async app => {
    await buyMonth(app);
    await app.services.billing.refundSubscription();
    app.services.device.returnToForeground();
    await app.services.flushPromises();
  },
  'renewed behind an expired cache': async app => {
    await buyMonth(app);
    advanceDays(app, 40);
    await app.services.billing.purchase(PRODUCT_IDS.month);
  },
};

async function launchInState(stateName) {
  const freeApp = await launchAppWithSavedRun();
  const app = (await SUBSCRIPTION_STATES[stateName](freeApp)) ?? freeApp;
  return {...app, report: freeApp.report};
}

describe.each([
  {
    gate: 'saving an interval plan',
    runAction: app => app.dispatch(savePlan(INTERVAL_PLAN)),
    countEffects: async app => (await app.getRows('plans')).length,
  },
  {
    gate: 'starting an interval plan',
    runAction: app => app.preRunTask.prepareRun(INTERVAL_PLAN),
    countEffects: async app => app.services.location.getWatchCount(),
  },
  {
    gate: 'requesting a summary',
    runAction: app => app.dispatch(requestAiSummary(app.report)),
    countEffects: async app => (await app.getRows('aiSummaries')).length,
  },
])('$gate', ({runAction, countEffects}) => {
  test.each([
    'premium',
    'offline with a valid cache',
    'renewed behind an expired cache',
  ])('is allowed when %s', async stateName => {
    const app = await launchInState(stateName);

    await runAction(app);

    expect(await countEffects(app)).toBe(1);
  });

  test.each([
    ['free', 'inactive'],
    ['lapsed', 'inactive'],
    ['pending', 'inactive'],
    ['refunded', 'inactive'],
    ['offline with an expired cache', 'unconfirmed'],
  ])('is refused when %s, as %s', async (stateName, status) => {
    const app = await launchInState(stateName);

    await expect(runAction(app)).rejects.toThrow(`'${status}'`);

    expect(await countEffects(app)).toBe(0);
  });
});

test('a free runner can save and start a steady plan', async () => {
  const app = await launchIdleApp();

  await app.dispatch(savePlan(STEADY_PLAN));
  const [plan] = await app.readQuery('getPlans');
  await app.startRun(plan);

  expect(app.getState().recording.header.planId).toBe(plan.id);
});
