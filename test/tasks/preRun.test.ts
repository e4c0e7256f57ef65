import {STEADY_PLAN} from '../support/plans';
import {launchIdleApp} from '../support/runScenarios';

let app;

const getPreRun = () => app.getState().preRun;

beforeEach(async () => {
  app = await launchIdleApp({clock: {monotonicMs: 1_000_000}});
});

test('starts one watch when a plan is tapped twice', async () => {
  await Promise.all([app.preRunTask.prepareRun(), app.preRunTask.prepareRun()]);

  expect(app.services.location.getWatchCount()).toBe(1);
});

test('ignores a tap on a plan during a run', async () => {
  await app.startRun();

  await app.preRunTask.prepareRun(STEADY_PLAN);

  expect(getPreRun()).toBeNull();
});

test.each([
  [undefined, {planId: null, name: 'Morning run'}],
  [STEADY_PLAN, {planId: STEADY_PLAN.id, name: STEADY_PLAN.name}],
])(
  'names the activity after its plan or the time of day (%#)',
  async (plan, expected) => {
    await app.startRun(plan);

    expect(await app.getRows('activities')).toMatchObject([expected]);
  },
);

test('reports a missing speech engine', async () => {
  app.services.speech.mode = 'unavailable';

  await app.preRunTask.prepareRun();

  expect(getPreRun().isSpeechAvailable).toBe(false);
});

describe('hidden before the service could start', () => {
  beforeEach(() =>
    Promise.all([
      app.preRunTask.prepareRun(),
      app.services.device.moveToBackground(),
    ]),
  );

  test('says that the run has not started', () => {
    expect(app.getSpokenTexts(/has not started/)).toHaveLength(1);
  });

  test('starts the service only on return to the app', async () => {
    const {device, foregroundService, flushPromises} = app.services;
    expect(foregroundService.isRunning()).toBe(false);

    device.returnToForeground();
    await flushPromises();

    expect(foregroundService.isRunning()).toBe(true);
  });
});

describe('after the tap', () => {
  beforeEach(() => app.preRunTask.prepareRun());

  test('the watch and the service are running', () => {
    expect(app.services.location.getWatchCount()).toBe(1);
    expect(app.services.foregroundService.isRunning()).toBe(true);
  });

  test('announces the countdown at the first usable point', async () => {
    await app.emitPoint({accuracyM: 25});

    expect(getPreRun()).toMatchObject({status: 'countdown', countdownSec: 5});
    expect(app.services.speech.texts).toEqual(['Starting in 5 seconds.']);
  });

  test('starts the run after 5 s, without another point', async () => {
    await app.emitPoint();
    await app.services.advanceTime(4000);
    expect(getPreRun().countdownSec).toBe(1);

    await app.services.advanceTime(1000);

    expect(app.getPhase()).toBe('live');
  });

  test('tracks a run that starts with the app hidden', async () => {
    app.services.device.moveToBackground();

    await app.standStill(6);
    await app.runAtPace(360, 180);

    expect(app.getView()).toMatchObject({
      movingSec: 180,
      distanceM: expect.closeTo(500, -1),
    });
  });

  test('keeps the same watch and service when the run starts', async () => {
    const watchLocation = jest.spyOn(app.services.location, 'watchLocation');
    const stopService = jest.spyOn(app.services.foregroundService, 'stop');

    await app.standStill(10);

    expect(watchLocation).not.toHaveBeenCalled();
    expect(stopService).not.toHaveBeenCalled();
  });

  test.each([
    ['a cached point', {timestampMs: 820_000}, null],
    ['an inaccurate point', {accuracyM: 26}, 26],
    ['a point with an invalid accuracy', {accuracyM: -1}, null],
  ])('keeps searching after %s', async (_, point, accuracyM) => {
    await app.emitPoint(point);

    expect(getPreRun()).toMatchObject({status: 'searching', accuracyM});
  });

  test('Wait stops the countdown and keeps the watch', async () => {
    await app.standStill(3);

    app.preRunTask.holdStart();
    await app.standStill(180);

    expect(getPreRun().status).toBe('waiting');
    expect(app.services.location.getWatchCount()).toBe(1);
  });

  test('Start works after Wait', () => {
    app.preRunTask.holdStart();

    app.preRunTask.startRun();

    expect(app.getPhase()).toBe('live');
  });

  test('"Start anyway" runs the clock before any point', async () => {
    app.preRunTask.startRun();

    await app.services.advanceTime(10_000);

    expect(app.getView().movingSec).toBe(10);
  });

  test('Start tapped twice during the countdown starts one run', async () => {
    await app.standStill(2);

    app.preRunTask.startRun();
    app.preRunTask.startRun();
    await app.standStill(6);

    expect(await app.getRows('activities')).toHaveLength(1);
    expect(app.getSpokenTexts(/^Run started/)).toHaveLength(1);
  });

  test.each(['holdStart', 'cancelStart'])(
    'a late %s does not cut off "Run started"',
    methodName => {
      app.services.speech.mode = 'manual';
      app.preRunTask.startRun();

      app.preRunTask[methodName]();

      expect(app.services.speech.stopCount).toBe(0);
    },
  );

  test('a usable point at 119 s still starts the run', async () => {
    await app.services.advanceTime(118_000);

    await app.standStill(6);

    expect(app.getPhase()).toBe('live');
  });
});

describe('after 120 s without a usable point', () => {
  beforeEach(async () => {
    await app.preRunTask.prepareRun();
    await app.services.advanceTime(60_000);
    await app.emitPoint({accuracyM: 80});
    await app.services.advanceTime(60_000);
  });

  test('cancels the start aloud', () => {
    expect(getPreRun().status).toBe('timedOut');
    expect(app.services.speech.texts).toEqual([
      'No GPS signal. Your run has not started.',
    ]);
  });

  test('a retry searches for another 120 s', async () => {
    await app.preRunTask.startSearch();

    await app.services.advanceTime(119_000);

    expect(getPreRun()).toMatchObject({status: 'searching', accuracyM: null});
  });

  test('a retry can start the run', async () => {
    await app.preRunTask.startSearch();

    await app.standStill(6);

    expect(app.getPhase()).toBe('live');
  });

  test.each(['holdStart', 'startRun'])(
    'a late %s starts no watch',
    methodName => {
      app.preRunTask[methodName]();

      expect(app.services.location.getWatchCount()).toBe(0);
    },
  );
});
