import {writeGeneratedHistory} from '../../dev/simulation/generatedHistory';
import {createDatabase} from '../../src/database/database';
import {removeActivity} from '../../src/store/activityThunks';
import {queries} from '../../src/store/queries';
import {launchAppWithSavedRun, launchIdleApp} from '../support/runScenarios';

/** 120 activities, 30 of them interval sessions. */
async function launchWithHistory() {
  const app = await launchIdleApp();
  const {sqlDriver, clock} = app.services;
  await writeGeneratedHistory(createDatabase(sqlDriver), {
    weekCount: 30,
    nowMs: clock.getWallMs(),
  });
  return app.relaunch();
}

async function readAllPages(app, filter) {
  const {initiate, select} = queries.endpoints.getActivities;
  await app.readQuery('getActivities', filter);
  while (select(filter)(app.getState()).hasNextPage) {
    await app.dispatch(initiate(filter, {direction: 'forward'}));
  }
  return select(filter)(app.getState()).data.pages;
}

async function readWeeklyKilometers(app, filter = 'all') {
  const weeks = await app.readQuery('getWeekTotals', filter);
  return weeks.map(week => Math.round(week.distanceM / 1000));
}

test('lists every activity once, newest first, in pages of 50', async () => {
  const app = await launchWithHistory();

  const pages = await readAllPages(app, 'all');

  const rows = await app.getRows('activities');
  expect(pages.map(page => page.length)).toEqual([50, 50, 20]);
  expect(pages.flat()).toEqual(
    rows.sort((left, right) => right.startedAtMs - left.startedAtMs),
  );
});

test.each([
  ['steady', 90],
  ['interval', 30],
])('filters the list by %s', async (filter, count) => {
  const pages = await readAllPages(await launchWithHistory(), filter);

  expect(pages.flat().map(activity => activity.type)).toEqual(
    Array(count).fill(filter),
  );
});

test('skips and repeats no row of the loaded pages after a deletion', async () => {
  const app = await launchWithHistory();
  const [newest, ...others] = (await readAllPages(app, 'all')).flat();

  await app.dispatch(removeActivity(newest.id));

  expect((await readAllPages(app, 'all')).flat()).toEqual(others);
});

test('reads no track points for the launch, Home or History', async () => {
  const app = await launchWithHistory();

  await app.readQuery('getPlans');
  await app.readQuery('getLastActivity');
  await readAllPages(app, 'all');
  await readWeeklyKilometers(app);

  expect(app.services.sqlDriver.statements.join()).not.toContain('trackPoints');
});

test.each([-480, 0, 780])(
  'assigns runs to weeks by local date at UTC offset %i',
  async utcOffsetMinutes => {
    const app = await launchIdleApp({clock: {utcOffsetMinutes}});

    for (const localTime of [
      '2026-12-31T08:00',
      '2027-01-03T23:50',
      '2027-01-04T08:00',
    ]) {
      app.services.clock.setWallMs(
        Date.parse(`${localTime}Z`) - utcOffsetMinutes * 60_000,
      );
      await app.startRun();
      await app.runAtPace(180, 900);
      await app.saveRun();
    }

    expect(await readWeeklyKilometers(app)).toEqual([
      ...Array(10).fill(0),
      10,
      5,
    ]);
  },
);

test.each([
  ['steady', 1],
  ['interval', 0],
])('filters the trend by %s', async (filter, distanceKm) => {
  const app = await launchAppWithSavedRun();

  expect((await readWeeklyKilometers(app, filter)).at(-1)).toBe(distanceKm);
});

test('moves the trend to the current week on return to the app', async () => {
  const app = await launchAppWithSavedRun();
  const {clock, device} = app.services;
  await readWeeklyKilometers(app);

  clock.setWallMs(clock.getWallMs() + 11 * 7 * 86_400_000);
  device.returnToForeground();

  expect(await readWeeklyKilometers(app)).toEqual([1, ...Array(11).fill(0)]);
});
