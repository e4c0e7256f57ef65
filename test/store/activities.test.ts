import {formatStartTime} from '../../src/domain/startTime';
import {editActivity} from '../../src/store/activityThunks';
import {savePlan} from '../../src/store/planThunks';
import {STEADY_PLAN} from '../support/plans';
import {launchAppWithSavedRun, launchRunningApp} from '../support/runScenarios';

const START_MS = Date.UTC(2026, 5, 15, 7);
const LONDON_CLOCK = {wallMs: START_MS, utcOffsetMinutes: 60};

test('saves every field of an activity', async () => {
  const app = await launchAppWithSavedRun({
    clock: LONDON_CLOCK,
    profile: {unit: 'mi'},
    plan: STEADY_PLAN,
  });

  expect(app.report.activity).toEqual({
    id: app.activityId,
    planId: STEADY_PLAN.id,
    type: 'steady',
    name: STEADY_PLAN.name,
    notes: '',
    state: 'saved',
    startedAtMs: START_MS,
    endedAtMs: START_MS + 400_000,
    utcOffsetMinutes: 60,
    unit: 'mi',
    targetPaceSec: 579,
    toleranceSec: 24,
    movingSec: 400,
    distanceM: expect.closeTo(1111, -1),
    avgPaceSec: 579,
    bestPaceSec: 579,
    offPaceCues: 0,
    inRangePct: 100,
  });
});

test('stores each point with its wall time and the totals at that point', async () => {
  const app = await launchAppWithSavedRun({clock: LONDON_CLOCK});

  expect((await app.getRows('trackPoints')).at(-1)).toEqual({
    ...app.runner.getPoint(),
    activityId: app.activityId,
    timestampMs: START_MS + 400_000,
    movingSec: 400,
    distanceM: app.report.activity.distanceM,
  });
});

test('stores each change of state at once', async () => {
  const app = await launchRunningApp(11);
  const states = [];

  for (const methodName of ['pauseRun', 'resumeRun', 'finishRun', 'saveRun']) {
    await app[methodName]();
    states.push((await app.getRows('activities'))[0].state);
  }

  expect(states).toEqual(['paused', 'recording', 'finished', 'saved']);
});

test('writes nothing during a pause', async () => {
  const app = await launchRunningApp(10);
  await app.pauseRun();
  app.services.sqlDriver.statements.length = 0;

  await app.runAtPace(360, 60);

  expect(app.services.sqlDriver.statements).toEqual([]);
});

test('takes the best pace from full splits only', async () => {
  const app = await launchRunningApp(360);
  await app.runAtPace(300, 300);
  await app.runAtPace(240, 60);

  await app.saveRun();

  expect(await app.getRows('activities')).toMatchObject([{bestPaceSec: 300}]);
});

test('shows a run at 08:00 in London as 08:00 in New York', async () => {
  const app = await launchAppWithSavedRun({clock: LONDON_CLOCK});

  app.services.clock.setUtcOffsetMinutes(-240);

  expect(formatStartTime(await app.readQuery('getLastActivity'))).toBe(
    'Mon, Jun 15, 2026 · 08:00',
  );
});

test.each([
  `Sam's "easy" run`,
  '🏃‍♀️ 5K 🔥',
  '100% _effort_ ?',
  "'); DROP TABLE plans; --",
  '007',
])('stores %s as typed', async text => {
  const app = await launchRunningApp(10);
  const activityId = await app.saveRun();
  await app.readQuery('getLastActivity');

  await app.dispatch(editActivity(activityId, {name: text, notes: text}));
  await app.dispatch(savePlan({...STEADY_PLAN, name: text}));

  expect(await app.readQuery('getLastActivity')).toMatchObject({
    name: text,
    notes: text,
  });
  expect(await app.readQuery('getPlans')).toMatchObject([{name: text}]);
});
