import {loadStoredData} from '../../src/store/storedDataThunks';
import {INTERVAL_PLAN} from '../support/plans';
import {launchHeadlessApp, launchRunningApp} from '../support/runScenarios';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

describe('killed at 9:00 and opened at 30:00', () => {
  async function resumeAndSave() {
    const killedApp = await launchRunningApp(540);
    killedApp.runner.advanceBy({durationSec: 21 * 60, speedMps: 1.4});
    const app = await killedApp.relaunch(21 * MINUTE_MS);
    await app.resumeInterruptedRun();
    await app.runAtPace(360, 180);
    await app.saveRun();
    const [activity] = await app.getRows('activities');
    return {activity, points: await app.getRows('trackPoints')};
  }

  test('counts neither the time nor the travel in between', async () => {
    const {activity} = await resumeAndSave();

    expect(activity.movingSec).toBeCloseTo(720, -1);
    expect(activity.distanceM).toBeCloseTo(2000, -2);
  });

  test('labels no point with a time in between', async () => {
    const {activity, points} = await resumeAndSave();

    const minutes = points.map(
      point => (point.timestampMs - activity.startedAtMs) / MINUTE_MS,
    );
    expect(minutes.filter(minute => minute > 9 && minute < 30)).toEqual([]);
    expect(minutes.at(-1)).toBe(33);
  });
});

test('offers "Resume or save" for a paused run', async () => {
  const app = await launchRunningApp(60);
  await app.pauseRun();

  expect((await app.relaunch()).getPhase()).toBe('interrupted');
});

test('recovers a run that was killed in its first second', async () => {
  const app = await launchRunningApp(0);

  expect((await app.relaunch()).getPhase()).toBe('interrupted');
});

test('stays silent and starts no watch before the runner resumes', async () => {
  const {services} = await (await launchRunningApp(400)).relaunch();
  await services.advanceTime(MINUTE_MS);

  expect(services.speech.texts).toEqual([]);
  expect(services.location.getWatchCount()).toBe(0);
});

test('saves an interrupted run with the time at which it stopped', async () => {
  const app = await (await launchRunningApp(120)).relaunch(HOUR_MS);

  await app.saveRun();

  const [{state, startedAtMs, endedAtMs}] = await app.getRows('activities');
  expect(state).toBe('saved');
  expect((endedAtMs - startedAtMs) / 1000).toBeCloseTo(120, -1);
});

test('stores the same points after a second kill at the prompt', async () => {
  const app = await (await launchRunningApp(120)).relaunch(HOUR_MS);
  const points = await app.getRows('trackPoints');

  const nextApp = await app.relaunch(HOUR_MS);

  expect(await nextApp.getRows('trackPoints')).toEqual(points);
});

test('keeps the pace cue cooldown', async () => {
  const killedApp = await launchRunningApp(0);
  await killedApp.runAtPace(420, 20);
  const app = await killedApp.relaunch();

  await app.resumeInterruptedRun();
  await app.runAtPace(420, 30);

  expect(killedApp.getSpokenTexts(/^Speed up/)).toHaveLength(1);
  expect(app.getSpokenTexts(/^Speed up/)).toEqual([]);
});

test('resumes once when Resume is tapped twice', async () => {
  const app = await (await launchRunningApp(60)).relaunch();

  await Promise.all([app.resumeInterruptedRun(), app.resumeInterruptedRun()]);

  expect(app.services.speech.texts).toEqual(['Resumed.']);
  expect(app.services.location.getWatchCount()).toBe(1);
});

test('does not replace a live run by its checkpoint', async () => {
  const app = await launchRunningApp(60);

  await app.dispatch(loadStoredData());

  expect(app.getPhase()).toBe('live');
});

test('recovers a run on a full disk', async () => {
  const services = (await launchRunningApp(60)).services.killProcess();
  services.sqlDriver.isWriteFailing = true;

  const app = await launchHeadlessApp(services);

  expect(app.getPhase()).toBe('interrupted');
});

describe('killed between Finish and Save', () => {
  async function relaunchAfterFinish() {
    const killedApp = await launchRunningApp(400);
    await killedApp.finishRun();
    return {view: killedApp.getView(), app: await killedApp.relaunch()};
  }

  test('reopens the same summary', async () => {
    const {app, view} = await relaunchAfterFinish();

    expect(app.getPhase()).toBe('finished');
    expect(app.getView()).toEqual(view);
  });

  test('lists the run once, and only after Save', async () => {
    const {app} = await relaunchAfterFinish();
    expect((await app.readQuery('getActivities', 'all')).pages).toEqual([[]]);

    await app.saveRun();

    expect((await app.readQuery('getActivities', 'all')).pages).toMatchObject([
      [{movingSec: 400}],
    ]);
  });
});

describe.each([-1, 1])('a clock change of %i h at minute 5 of 10', hours => {
  const changeClock = ({services: {clock}}) =>
    clock.setWallMs(clock.getWallMs() + hours * HOUR_MS);

  test.each([
    ['while running', async app => app],
    [
      'before a pause',
      async app => {
        await app.pauseRun();
        await app.resumeRun();
        return app;
      },
    ],
    [
      'before a kill',
      async killedApp => {
        const app = await killedApp.relaunch();
        await app.recordingTask.resumeInterruptedRun();
        return app;
      },
    ],
  ])('%s leaves 600 s and every point in order', async (_, continueRun) => {
    const firstApp = await launchRunningApp(300);
    changeClock(firstApp);
    const app = await continueRun(firstApp);
    await app.runAtPace(360, 300);

    await app.saveRun();

    const points = await app.getRows('trackPoints');
    expect(await app.getRows('activities')).toMatchObject([{movingSec: 600}]);
    expect(points.map(point => point.movingSec)).toEqual([
      ...Array(601).keys(),
    ]);
  });
});

describe.each([
  ['with Premium', MINUTE_MS, true],
  ['after Premium has expired', 40 * 24 * HOUR_MS, false],
])('an interval run recovered %s', (_, downtimeMs, premium) => {
  async function resumeInSecondWorkSegment() {
    const killedApp = await launchRunningApp(140, {
      isPremium: true,
      plan: INTERVAL_PLAN,
    });
    const app = await killedApp.relaunch(downtimeMs);
    await app.resumeInterruptedRun();
    return app;
  }

  test('resumes in the same segment', async () => {
    const app = await resumeInSecondWorkSegment();

    expect(app.getState().entitlement).toMatchObject({premium});
    expect(app.getPhase()).toBe('live');
    expect(app.getView().segment).toMatchObject({
      current: {kind: 'work'},
      workNumber: 2,
      remainingAmount: expect.closeTo(40, -1),
    });
  });

  test('announces only the remaining segments', async () => {
    const app = await resumeInSecondWorkSegment();

    await app.runAtPace(360, 230);

    expect(app.getSpokenTexts(/^Work \d/)).toEqual(['Work 3 of 3, 1 minute.']);
  });

  test('saves every segment whole', async () => {
    const app = await resumeInSecondWorkSegment();
    await app.runAtPace(360, 230);

    await app.saveRun();

    expect(await app.getRows('segmentResults')).toMatchObject(
      [1, 2, 3, 4, 5, 6].map(order => ({order, sec: 60})),
    );
  });
});
