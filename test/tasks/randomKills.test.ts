import {createRandomSource} from '../../dev/simulation/randomSource';
import {launchRunningApp} from '../support/runScenarios';

const KILL_COUNT = 200;
const MAX_LOSS_SEC = 5;
const MIN_PACE_SEC = 240;
const MILESTONE_M = 250;

/** Runs, stands until the auto-pause, or moves during a manual pause. */
async function performRandomAction(app, random) {
  const durationSec = Math.ceil(random.getUniform(0, 25));
  const choice = random.getUniform();
  if (app.getView().status === 'paused') {
    await app.resumeRun();
  }
  if (choice < 0.15) {
    await app.standStill(durationSec);
    return;
  }
  if (choice < 0.3) {
    await app.pauseRun();
  }
  await app.runAtPace(random.getUniform(MIN_PACE_SEC, 420), durationSec);
}

async function recordRunWithKills(seed) {
  const random = createRandomSource(seed);
  const kills = [];
  const milestones = [];
  let app = await launchRunningApp(0, {
    profile: {milestoneStep: MILESTONE_M / 1000, milestoneIncludesPace: false},
  });

  while (kills.length < KILL_COUNT) {
    do {
      await performRandomAction(app, random);
    } while (random.getUniform() < 0.5);
    await app.services.advanceTime(Math.floor(random.getUniform(0, 1000)));
    const before = app.getView();
    milestones.push(...app.getSpokenTexts(/^[\d.]+ (kilo)?meters?\b/));

    app = await app.relaunch(Math.floor(random.getUniform(0, 60_000)));
    kills.push({before, after: app.getView(), phase: app.getPhase()});
    await app.recordingTask.resumeInterruptedRun();
  }
  await app.saveRun();
  return {kills, milestones, getRows: app.getRows};
}

let run;

beforeEach(async () => {
  run ??= await recordRunWithKills(1);
});

function getMaxLoss(field) {
  return Math.max(
    ...run.kills.map(({before, after}) =>
      Math.abs(before[field] - after[field]),
    ),
  );
}

test('kills the app while running, paused and auto-paused', () => {
  const statuses = new Set(run.kills.map(({before}) => before.status));

  expect(statuses).toEqual(new Set(['running', 'paused', 'autoPaused']));
});

test('offers "Resume or save" after every kill', () => {
  expect(run.kills.map(({phase}) => phase)).toEqual(
    Array(KILL_COUNT).fill('interrupted'),
  );
});

test('loses at most 5 s of time in a kill', () => {
  expect(getMaxLoss('movingSec')).toBeLessThanOrEqual(MAX_LOSS_SEC);
});

test('loses at most 5 s of distance in a kill', () => {
  expect(getMaxLoss('distanceM')).toBeLessThanOrEqual(
    (MAX_LOSS_SEC * 1000) / MIN_PACE_SEC,
  );
});

test('plays each milestone once', async () => {
  const [{distanceM}] = await run.getRows('activities');
  const expectedCount = Math.floor(distanceM / MILESTONE_M);

  expect(run.milestones).toHaveLength(expectedCount);
  expect(new Set(run.milestones.map(parseFloat)).size).toBe(expectedCount);
});

test('stores no point twice', async () => {
  const points = await run.getRows('trackPoints');
  // The runner heads north, so the latitude identifies a point in motion.
  const keys = points
    .filter(point => point.speedMps > 0)
    .map(point => point.latitude);

  expect(keys.length).toBeGreaterThan(KILL_COUNT * 10);
  expect(new Set(keys).size).toBe(keys.length);
});

test('never decreases the moving time along the track', async () => {
  const timesSec = (await run.getRows('trackPoints')).map(
    point => point.movingSec,
  );

  expect(timesSec).toEqual(timesSec.toSorted((left, right) => left - right));
});

test('saves one activity, whose splits add up to its totals', async () => {
  const splits = await run.getRows('splits');
  const sumSplits = field =>
    splits.reduce((sum, split) => sum + split[field], 0);

  expect(await run.getRows('activities')).toMatchObject([
    {
      state: 'saved',
      movingSec: sumSplits('sec'),
      distanceM: expect.closeTo(sumSplits('distanceM')),
    },
  ]);
});
