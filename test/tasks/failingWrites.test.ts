import {simulateSlowDisk} from '../support/faults';
import {
  launchHeadlessApp,
  launchIdleApp,
  launchRunningApp,
} from '../support/runScenarios';
import {createOnboardedServices} from '../support/testRuntime';
import {dropPaceCue} from '../../src/store/runSlice';

/** Writes have failed from 330 s to 390 s, which includes the first kilometer's end. */
async function runThroughWriteFailure() {
  const app = await launchRunningApp(330);
  app.services.sqlDriver.isWriteFailing = true;
  await app.runAtPace(360, 60);
  return app;
}

async function launchOnSlowDisk(writeDelayMs) {
  const services = await createOnboardedServices();
  const disk = simulateSlowDisk(services);
  const app = await launchHeadlessApp(services);
  disk.writeDelayMs = writeDelayMs;
  await app.startRun();
  return app;
}

async function readRowsWithoutIds(app) {
  const tables = await Promise.all(
    ['activities', 'splits', 'trackPoints'].map(app.getRows),
  );
  return tables.flat().map(row => ({...row, id: null, activityId: null}));
}

test('keeps coaching while writes fail', async () => {
  const app = await runThroughWriteFailure();

  await app.runAtPace(450, 40);

  expect(app.getSpokenTexts(/^1 kilometer/)).toHaveLength(1);
  expect(app.getSpokenTexts(/^Speed up/)).toHaveLength(1);
});

test('announces the failure once', async () => {
  const app = await runThroughWriteFailure();

  expect(app.getSpokenTexts(/not being saved/)).toHaveLength(1);
});

test('flags the failure until a write succeeds', async () => {
  const app = await runThroughWriteFailure();
  expect(app.getState().recording.isWriteFailing).toBe(true);

  app.services.sqlDriver.isWriteFailing = false;
  await app.runAtPace(360, 2);

  expect(app.getState().recording.isWriteFailing).toBe(false);
});

test('saves the whole run after failures mid-run and at Save', async () => {
  const expectedApp = await launchRunningApp(450);
  await expectedApp.saveRun();
  const app = await runThroughWriteFailure();
  const {sqlDriver} = app.services;
  sqlDriver.isWriteFailing = false;
  await app.runAtPace(360, 60);

  sqlDriver.isWriteFailing = true;
  await expect(app.saveRun()).rejects.toThrow('disk is full');
  sqlDriver.isWriteFailing = false;
  await app.saveRun();

  expect(await readRowsWithoutIds(app)).toEqual(
    await readRowsWithoutIds(expectedApp),
  );
});

test('saves the whole run when no write succeeded before Save', async () => {
  const expectedApp = await launchRunningApp(800);
  await expectedApp.saveRun();
  const app = await launchIdleApp();
  app.services.sqlDriver.isWriteFailing = true;
  await app.startRun();
  await app.runAtPace(360, 800);

  app.services.sqlDriver.isWriteFailing = false;
  await app.saveRun();

  expect(await readRowsWithoutIds(app)).toEqual(
    await readRowsWithoutIds(expectedApp),
  );
});

describe('a run finished while writes fail', () => {
  let app;

  beforeEach(async () => {
    app = await runThroughWriteFailure();
    await app.finishRun();
  });

  function restoreWrites() {
    app.services.sqlDriver.isWriteFailing = false;
    return app.services.advanceTime(2000);
  }

  test('is written without a tap once writes work', async () => {
    await restoreWrites();

    expect(await app.getRows('activities')).toMatchObject([
      {state: 'finished', movingSec: 390},
    ]);
  });

  test('is still written after a failed Discard', async () => {
    await expect(app.discardRun()).rejects.toThrow('disk is full');

    await restoreWrites();

    expect(await app.getRows('trackPoints')).toHaveLength(391);
  });

  test('gets its whole chart once writes work', async () => {
    const activity = {
      id: app.getState().recording.header.id,
      type: 'steady',
      movingSec: 390,
      unit: 'km',
    };
    const readLastVertex = async () =>
      (await app.readQuery('getPaceSeries', activity)).at(-1);
    expect((await readLastVertex()).distanceM).toBeLessThan(1000);

    await restoreWrites();

    expect((await readLastVertex()).distanceM).toBeGreaterThan(1000);
  });
});

test.each([30, 31, 32, 33])(
  'loses at most 5 s in a kill at %i s when a write takes 1 s',
  async durationSec => {
    const app = await launchOnSlowDisk(1000);
    await app.runAtPace(360, durationSec);

    const {movingSec} = (await app.relaunch()).getView();

    expect(durationSec - movingSec).toBeLessThanOrEqual(5);
  },
);

test.each(['saveRun', 'discardRun'])(
  'does not reopen a run that is updated during %s',
  async methodName => {
    const app = await launchOnSlowDisk(3000);
    await app.runAtPace(420, 30);
    await app.finishRun();
    await app.services.advanceTime(10_000);

    app[methodName]();
    await app.services.advanceTime(2000);
    app.dispatch(dropPaceCue());
    await app.services.advanceTime(10_000);

    expect((await app.relaunch()).getPhase()).toBe('idle');
  },
);

test('keeps a run when Discard follows a Save in progress', async () => {
  const app = await launchRunningApp(60);

  await Promise.all([app.saveRun(), app.discardRun()]);

  expect(await app.getRows('activities')).toMatchObject([{state: 'saved'}]);
});

test('ignores a Save for a run that is already closed', async () => {
  const app = await launchRunningApp(60);
  const activityId = await app.saveRun();
  await app.startRun();

  await app.recordingTask.saveRun(activityId);

  expect(app.getPhase()).toBe('live');
});
