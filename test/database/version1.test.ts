// Every release must read what the first one stored. When this file fails, add
// a migration and leave the files in version1/ as they are.
import {readFileSync} from 'node:fs';
import {createFakeServices} from '../fakes/fakeServices';
import {launchHeadlessApp} from '../support/runScenarios';
import {readAllTables} from '../support/tables';
import expected from './version1/expected.json';
import keyValueItems from './version1/keyValueItems.json';

const DUMP = readFileSync(require.resolve('./version1/dump.sql'), 'utf8');
const {activity} = expected.report;

async function installVersion1() {
  const services = createFakeServices({
    clock: {wallMs: Date.UTC(2026, 5, 17)},
    permissions: {locationAccess: 'granted'},
  });
  // Offline, the entitlement can only come from the dump.
  services.billing.mode = 'offline';
  await services.sqlDriver.executeScript(DUMP);
  for (const [key, value] of Object.entries(keyValueItems)) {
    await services.keyValueStorage.setItem(key, value);
  }
  return services;
}

let app;

beforeEach(async () => {
  app = await launchHeadlessApp(await installVersion1());
});

test('the dump has rows in every table', async () => {
  const tables = await readAllTables(await installVersion1());

  expect(Object.values(tables)).not.toContainEqual([]);
});

test.each(['profile', 'entitlement'])('reads the %s', sliceName => {
  expect(app.getState()[sliceName]).toMatchObject(expected[sliceName]);
});

test.each([
  ['plans', 'getPlans', undefined],
  ['report', 'getActivityReport', activity.id],
  ['summary', 'getAiSummary', activity.id],
  ['paceSeries', 'getPaceSeries', activity],
])('reads the %s', async (field, endpointName, argument) => {
  expect(await app.readQuery(endpointName, argument)).toMatchObject(
    expected[field],
  );
});

describe('the interval run that was killed at 140 s', () => {
  async function completeRun() {
    await app.resumeInterruptedRun();
    await app.runAtPace(300, 220);
    return app.readQuery('getActivityReport', await app.saveRun());
  }

  test('is offered in its second work segment', () => {
    expect(app.getPhase()).toBe('interrupted');
    expect(app.getView()).toMatchObject({
      movingSec: 140,
      segment: {current: {kind: 'work'}, workNumber: 2, remainingAmount: 40},
    });
  });

  test('plays only the milestones from 500 m on', async () => {
    await completeRun();

    const milestones = app.getSpokenTexts(/^\d+ (kilo)?meter/);
    expect(milestones.map(parseFloat)).toEqual([500, 750, 1]);
  });

  test('is saved whole', async () => {
    expect(await completeRun()).toMatchObject({
      activity: {
        state: 'saved',
        movingSec: 360,
        distanceM: expect.closeTo(1200, -2),
        inRangePct: 100,
      },
      splits: [{index: 1}, {index: 2}],
      segmentResults: Array(6).fill({sec: 60}),
    });
  });
});
