import {
  createMemoryDatabase,
  createSqlJsDriver,
} from '../../dev/standIns/sqlJsDriver';
import {createDatabase, eraseDatabase} from '../../src/database/database';
import {deletePlan, writePlan} from '../../src/database/planRepository';
import {removeActivity} from '../../src/store/activityThunks';
import {requestAiSummary} from '../../src/store/aiSummaryThunks';
import {checkPremium} from '../../src/store/premiumThunks';
import {selectRunReport} from '../../src/store/selectors';
import {deleteAllData} from '../../src/store/storedDataThunks';
import {INTERVAL_PLAN} from '../support/plans';
import {launchIdleApp} from '../support/runScenarios';
import {readAllTables} from '../support/tables';

let app;
let tablesWithOneRun;

async function finishRunWithSummary() {
  await app.startRun(INTERVAL_PLAN);
  await app.runAtPace(300, 90);
  await app.finishRun();
  await app.dispatch(requestAiSummary(selectRunReport(app.getState())));
}

// One saved run, and a second that is finished but not saved.
beforeEach(async () => {
  app = await launchIdleApp({isPremium: true, plans: [INTERVAL_PLAN]});
  await finishRunWithSummary();
  await app.saveRun();
  tablesWithOneRun = await readAllTables(app.services);
  await finishRunWithSummary();
});

test("deleting an activity removes its child rows and no other's", async () => {
  const activityId = await app.saveRun();
  // Foreign keys must be enabled on every connection, not only the first.
  app = await app.relaunch();

  await app.dispatch(removeActivity(activityId));

  expect(await readAllTables(app.services)).toEqual({
    ...tablesWithOneRun,
    entitlement: [expect.anything()],
  });
});

test('Discard removes every row of the run', async () => {
  await app.discardRun();

  expect(await readAllTables(app.services)).toEqual(tablesWithOneRun);
});

test('deleting the last activity shows the one before it on Home', async () => {
  const activityId = await app.saveRun();
  expect((await app.readQuery('getLastActivity')).id).toBe(activityId);

  await app.dispatch(removeActivity(activityId));

  expect([await app.readQuery('getLastActivity')]).toEqual(
    tablesWithOneRun.activities,
  );
});

describe('"Delete all data"', () => {
  test('empties every table', async () => {
    expect(Object.values(await readAllTables(app.services))).not.toContainEqual(
      [],
    );

    await app.dispatch(deleteAllData());

    expect(Object.values(await readAllTables(app.services)).flat()).toEqual([]);
  });

  test('empties the key-value storage and returns to onboarding', async () => {
    await app.dispatch(deleteAllData());

    expect(app.services.keyValueStorage.items.size).toBe(0);
    expect(app.getState().profile.onboarded).toBe(false);
  });

  test('empties the cached lists', async () => {
    await app.readQuery('getPlans');

    await app.dispatch(deleteAllData());

    expect(await app.readQuery('getPlans')).toEqual([]);
  });

  test('keeps the subscription', async () => {
    await app.dispatch(deleteAllData());

    expect(await app.dispatch(checkPremium())).toBe('active');
  });

  test.each(['sqlDriver', 'keyValueStorage'])(
    'stays out of onboarding when %s fails',
    async serviceName => {
      app.services[serviceName].isWriteFailing = true;

      await expect(app.dispatch(deleteAllData())).rejects.toThrow('full');

      expect(app.getState().profile.onboarded).toBe(true);
    },
  );

  test('leaves no earlier deleted text in the database file', async () => {
    const file = createMemoryDatabase();
    const database = createDatabase(createSqlJsDriver(file));
    await writePlan(database, INTERVAL_PLAN);
    await deletePlan(database, INTERVAL_PLAN.id);

    await eraseDatabase(database);

    expect(
      Buffer.from((await file).export()).includes(INTERVAL_PLAN.name),
    ).toBe(false);
  });
});
