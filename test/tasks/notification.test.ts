import {launchIdleApp, launchRunningApp} from '../support/runScenarios';

const getNotification = app =>
  app.services.foregroundService.notifications.at(-1);

async function countUpdates(app, durationSec) {
  const {notifications} = app.services.foregroundService;
  const initialCount = notifications.length;
  await app.runAtPace(360, durationSec);
  return notifications.length - initialCount;
}

async function startRunWithoutService() {
  const app = await launchIdleApp();
  jest
    .spyOn(app.services.foregroundService, 'start')
    .mockRejectedValueOnce(new Error('isVisible=false'));
  await app.startRun();
  return app;
}

test('shows no action before the run starts', async () => {
  const app = await launchIdleApp();

  await app.preRunTask.prepareRun();

  expect(getNotification(app)).toMatchObject({
    title: 'Getting ready to run',
    action: null,
  });
});

test('says at once that a held start needs the app', async () => {
  const app = await launchIdleApp();
  await app.preRunTask.prepareRun();

  app.preRunTask.holdStart();

  expect(getNotification(app).body).toMatch('Open Evenstride to start');
});

test.each([
  ['km', '1.11 km · 6:40 · 6:00 /km'],
  ['mi', '0.69 mi · 6:40 · 9:39 /mi'],
])('shows distance, time and pace in %s', async (unit, body) => {
  const app = await launchRunningApp(400, {profile: {unit}});

  expect(getNotification(app)).toEqual({
    title: 'Running',
    body,
    action: 'pause',
  });
});

test('updates every 5 s', async () => {
  const app = await launchRunningApp(10);

  expect(await countUpdates(app, 60)).toBe(12);
});

test('does not update during a pause', async () => {
  const app = await launchRunningApp(10);
  await app.pauseRun();

  expect(await countUpdates(app, 60)).toBe(0);
});

test('shows an auto-pause', async () => {
  const app = await launchRunningApp(60);

  await app.standStill(30);

  expect(getNotification(app).title).toBe('Auto-paused');
});

test('pauses from the action, and offers Resume at once', async () => {
  const app = await launchRunningApp(61);

  app.services.foregroundService.pressAction();

  expect(app.getView().status).toBe('paused');
  expect(getNotification(app)).toMatchObject({
    title: 'Paused',
    action: 'resume',
  });
});

test('resumes from the action while the app is hidden', async () => {
  const app = await launchRunningApp(60);
  await app.pauseRun();
  app.services.device.moveToBackground();

  app.services.foregroundService.pressAction();
  await app.runAtPace(360, 30);

  expect(app.getView()).toMatchObject({status: 'running', movingSec: 90});
});

test('shows no background warning after a failed update', async () => {
  const app = await launchRunningApp(0);
  jest
    .spyOn(app.services.foregroundService, 'update')
    .mockRejectedValueOnce(new Error('Rate limited'));

  await app.runAtPace(360, 10);

  expect(app.getState().locationAccess.canTrackInBackground).toBe(true);
});

test('warns and keeps recording when the service fails to start', async () => {
  const app = await startRunWithoutService();

  await app.runAtPace(360, 36);

  expect(app.getState().locationAccess.canTrackInBackground).toBe(false);
  expect(app.getView().distanceM).toBeCloseTo(100, -1);
});

test('starts a failed service again on return to the app', async () => {
  const {services} = await startRunWithoutService();

  services.device.returnToForeground();

  expect(services.foregroundService.isRunning()).toBe(true);
});
