import {launchHeadlessApp, launchRunningApp} from '../support/runScenarios';
import {createOnboardedServices} from '../support/testRuntime';

const NO_RESOURCES = {
  watchCount: 0,
  isServiceRunning: false,
  timerCallCount: 0,
};

/** Returns a mock that is called with each callback of a timer of `clock`. */
function observeTimers(clock) {
  const runCallback = jest.fn(callback => callback());
  for (const methodName of ['setTimeout', 'setInterval']) {
    const startTimer = clock[methodName];
    clock[methodName] = (callback, delayMs) =>
      startTimer(() => runCallback(callback), delayMs);
  }
  return runCallback;
}

async function listResourcesAfter(scenario) {
  const services = await createOnboardedServices();
  const runCallback = observeTimers(services.clock);
  await scenario(await launchHeadlessApp(services));
  runCallback.mockClear();
  await services.advanceTime(60_000);
  return {
    watchCount: services.location.getWatchCount(),
    isServiceRunning: services.foregroundService.isRunning(),
    timerCallCount: runCallback.mock.calls.length,
  };
}

test.each(['finishRun', 'saveRun', 'discardRun'])(
  'releases everything after %s',
  async methodName => {
    const resources = await listResourcesAfter(async app => {
      await app.startRun();
      await app.runAtPace(360, 30);
      await app[methodName]();
    });

    expect(resources).toEqual(NO_RESOURCES);
  },
);

test.each([
  ['is left', app => app.preRunTask.cancelStart()],
  ['times out', app => app.services.advanceTime(120_000)],
  ['loses location access', app => app.services.location.reportUnavailable()],
])('releases everything when Pre-run %s', async (_, endPreRun) => {
  const resources = await listResourcesAfter(async app => {
    await app.preRunTask.prepareRun();
    await endPreRun(app);
  });

  expect(resources).toEqual(NO_RESOURCES);
});

test('starts nothing when Pre-run is left during the permission read', async () => {
  const resources = await listResourcesAfter(({preRunTask}) =>
    Promise.all([preRunTask.prepareRun(), preRunTask.cancelStart()]),
  );

  expect(resources).toEqual(NO_RESOURCES);
});

test('cancels the write retry at Discard', async () => {
  const resources = await listResourcesAfter(async app => {
    app.services.sqlDriver.isWriteFailing = true;
    await app.startRun();
    await app.finishRun();
    app.services.sqlDriver.isWriteFailing = false;
    await app.discardRun();
  });

  expect(resources).toEqual(NO_RESOURCES);
});

test('holds one watch and the service through a pause of a second run', async () => {
  const resources = await listResourcesAfter(async app => {
    await app.startRun();
    await app.saveRun();
    await app.startRun();
    await app.pauseRun();
  });

  expect(resources).toMatchObject({watchCount: 1, isServiceRunning: true});
});

describe('Finish during an utterance', () => {
  async function finishDuringUtterance() {
    const app = await launchRunningApp(30);
    app.services.speech.mode = 'manual';
    await app.pauseRun();
    await app.resumeRun();
    await app.finishRun();
    return app;
  }

  test('releases ducking', async () => {
    const app = await finishDuringUtterance();

    expect(app.services.speech.isDucking).toBe(false);
  });

  test('drops the waiting cues', async () => {
    const app = await finishDuringUtterance();

    await app.services.advanceTime(30_000);

    expect(app.services.speech.texts.at(-1)).toBe('Paused.');
  });
});
