import {createDatabase} from '../../src/database/database';
import {MIGRATIONS} from '../../src/database/migrations';
import {loadPlans, writePlan} from '../../src/database/planRepository';
import {createFakeSqlDriver} from '../fakes/fakeSqlDriver';
import {INTERVAL_PLAN} from '../support/plans';

let driver;
let database;

beforeEach(() => {
  driver = createFakeSqlDriver();
  database = createDatabase(driver);
});

test('migrates an empty database to the current version', async () => {
  expect(await database.query('PRAGMA user_version')).toEqual([
    {user_version: MIGRATIONS.length},
  ]);
});

test('opens one connection for concurrent statements', async () => {
  const openConnection = jest.spyOn(driver, 'openConnection');

  await Promise.all([loadPlans(database), loadPlans(database)]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('rolls back a migration that fails partway', async () => {
  await driver.executeScript('CREATE TABLE splits (id)');

  await expect(loadPlans(database)).rejects.toThrow('already exists');

  expect(await driver.queryRows('SELECT name FROM sqlite_master')).toEqual([
    {name: 'splits'},
  ]);
});

test('migrates again after a failed migration', async () => {
  driver.isWriteFailing = true;
  await expect(loadPlans(database)).rejects.toThrow('disk is full');

  driver.isWriteFailing = false;

  expect(await loadPlans(database)).toEqual([]);
});

test('refuses the database of a newer release', async () => {
  await driver.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(loadPlans(database)).rejects.toThrow('Unsupported user_version');
});

test('keeps the stored plan when its replacement fails partway', async () => {
  await writePlan(database, INTERVAL_PLAN);
  const segments = [{...INTERVAL_PLAN.segments[0], amount: null}];

  await expect(
    writePlan(database, {...INTERVAL_PLAN, segments}),
  ).rejects.toThrow('NOT NULL');

  expect(await loadPlans(database)).toEqual([INTERVAL_PLAN]);
});
