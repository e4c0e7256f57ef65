import {requestLocationAccess} from '../../src/store/locationAccessThunks';
import {launchIdleApp, launchRunningApp} from '../support/runScenarios';

const getAccess = app => app.getState().locationAccess;

async function openPreRun(permissions = {}) {
  const app = await launchIdleApp();
  Object.assign(app.services.permissions.state, permissions);
  await app.preRunTask.prepareRun();
  return app;
}

function returnFromSettings({services}, permissions) {
  Object.assign(services.permissions.state, permissions);
  services.device.returnToForeground();
  return services.flushPromises();
}

function failWatch({services}) {
  services.location.reportUnavailable();
  return services.flushPromises();
}

test.each([
  ['granted', ['requestLocationPermission', 'requestBackgroundPermission']],
  ['blocked', ['requestLocationPermission']],
  ['approximate', ['requestLocationPermission']],
])('when foreground access is %s, calls %j', async (locationResult, calls) => {
  const app = await launchIdleApp({
    permissions: {locationAccess: 'denied', locationResult},
  });

  await app.dispatch(requestLocationAccess());

  expect(app.services.permissions.calls).toEqual(calls);
});

test.each(['denied', 'blocked', 'approximate', 'locationOff'])(
  'a start with access "%s" reports it and starts no service',
  async locationAccess => {
    const app = await openPreRun({locationAccess});

    expect(getAccess(app).foreground).toBe(locationAccess);
    expect(app.getState().preRun.status).toBe('needsAccess');
    expect(app.services.foregroundService.notifications).toEqual([]);
  },
);

test('a start shows no system dialog before the explanation', async () => {
  const app = await openPreRun({locationAccess: 'denied'});

  expect(app.services.permissions.calls).toEqual([]);
});

test('treats a failed permission read as denied', async () => {
  const app = await launchIdleApp();
  jest
    .spyOn(app.services.permissions, 'getLocationAccess')
    .mockRejectedValue(new Error('No activity'));

  await app.preRunTask.prepareRun();

  expect(getAccess(app).foreground).toBe('denied');
});

test('starts the search on return from the settings with access', async () => {
  const app = await openPreRun({locationAccess: 'blocked'});

  await returnFromSettings(app, {locationAccess: 'granted'});

  expect(app.getState().preRun.status).toBe('searching');
});

test('warns about background access until it is granted', async () => {
  const app = await openPreRun({isBackgroundGranted: false});
  expect(getAccess(app).canTrackInBackground).toBe(false);

  await returnFromSettings(app, {isBackgroundGranted: true});

  expect(getAccess(app).canTrackInBackground).toBe(true);
});

test('tracks in the background without background access', async () => {
  const app = await launchRunningApp(0, {
    permissions: {isBackgroundGranted: false},
  });
  app.services.device.moveToBackground();

  await app.runAtPace(360, 72);

  expect(app.getView().distanceM).toBeCloseTo(200, -1);
});

test('reads a watch failure with permission as location switched off', async () => {
  const app = await openPreRun();

  await failWatch(app);

  expect(getAccess(app).foreground).toBe('locationOff');
  expect(app.getState().preRun.status).toBe('needsAccess');
});

test('announces a watch failure before the start when the app is hidden', async () => {
  const app = await openPreRun();
  app.services.device.moveToBackground();

  await failWatch(app);

  expect(app.getSpokenTexts(/has not started/)).toHaveLength(1);
});

test('keeps a run and its watch through a watch failure', async () => {
  const app = await launchRunningApp(36);

  await failWatch(app);
  await app.runAtPace(360, 36);

  expect(app.getView().distanceM).toBeCloseTo(200, -1);
});

test('clears "location off" at the next point', async () => {
  const app = await launchRunningApp(10);
  await failWatch(app);

  await app.runAtPace(360, 1);

  expect(getAccess(app).foreground).toBe('granted');
});

test('keeps an interrupted run when Resume finds no access', async () => {
  const app = await (await launchRunningApp(60)).relaunch();
  app.services.permissions.state.locationAccess = 'blocked';

  await app.resumeInterruptedRun();

  expect(app.getPhase()).toBe('interrupted');
  expect(getAccess(app).foreground).toBe('blocked');
});
