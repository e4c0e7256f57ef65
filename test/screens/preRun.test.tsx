import {screen} from '@testing-library/react-native';
import {
  applyUpdate,
  getAlert,
  getButton,
  getHeading,
  launchOnboardedApp,
  pressButton,
  pressHardwareBack,
} from '../support/testApp';

async function openPreRun(options?) {
  const app = await launchOnboardedApp(options);
  await pressButton(/^Start quick run/);
  return app;
}

test('disables Start at 31 m accuracy', async () => {
  const app = await openPreRun();

  await applyUpdate(() => app.emitPoint({accuracyM: 31}));

  expect(getButton('Start')).toBeDisabled();
});

test('enables Start at 30 m accuracy', async () => {
  const app = await openPreRun();

  await applyUpdate(() => app.emitPoint({accuracyM: 30}));

  expect(getButton('Start')).toBeEnabled();
  expect(screen.queryByText('Start anyway')).toBeNull();
});

test('starts without GPS after "Start anyway"', async () => {
  await openPreRun();

  await pressButton('Start anyway');

  expect(getButton('Pause')).toBeOnTheScreen();
});

test('shows the countdown', async () => {
  const app = await openPreRun();

  await applyUpdate(() => app.standStill(3));

  expect(screen.getByText('3')).toBeOnTheScreen();
});

test('stays on Pre-run after Wait', async () => {
  const app = await openPreRun();
  await applyUpdate(() => app.standStill(2));

  await pressButton('Wait');
  await applyUpdate(() => app.standStill(10));

  expect(screen.getByText("Start when you're ready.")).toBeOnTheScreen();
});

test('offers a retry after 120 s without GPS', async () => {
  const {services} = await openPreRun();
  await applyUpdate(() => services.advanceTime(120_000));

  await pressButton('Try again');

  expect(screen.getByText('Finding GPS…')).toBeOnTheScreen();
});

test("returns to Home and stops GPS on Android's Back", async () => {
  const {services} = await openPreRun();

  await pressHardwareBack(services);

  expect(getHeading('Ready to run?')).toBeOnTheScreen();
  expect(services.location.getWatchCount()).toBe(0);
});

test.each([
  ['denied', /needs your location/, 'Open settings', 'openAppSettings'],
  ['blocked', /access is blocked/, 'Open settings', 'openAppSettings'],
  [
    'approximate',
    /Precise location is off/,
    'Open settings',
    'openAppSettings',
  ],
  [
    'locationOff',
    /switched off/,
    'Open location settings',
    'openLocationSettings',
  ],
])(
  'explains %s access and links to the settings',
  async (locationAccess, message, buttonName, expectedCall) => {
    const {services} = await openPreRun({permissions: {locationAccess}});

    await pressButton(buttonName);

    expect(getAlert(message)).toBeOnTheScreen();
    expect(services.permissions.calls).toEqual([expectedCall]);
  },
);

test('searches for GPS once location is allowed', async () => {
  await openPreRun({permissions: {locationAccess: 'denied'}});

  await pressButton('Allow location');

  expect(screen.getByText('Finding GPS…')).toBeOnTheScreen();
});

test('reads the permission again on return from the settings', async () => {
  const {services} = await openPreRun({
    permissions: {locationAccess: 'blocked'},
  });
  services.permissions.state.locationAccess = 'granted';

  await applyUpdate(services.device.returnToForeground);

  expect(screen.getByText('Finding GPS…')).toBeOnTheScreen();
});

test('warns when background location is denied', async () => {
  await openPreRun({permissions: {isBackgroundGranted: false}});

  expect(getAlert(/Tracking can stop in the background/)).toBeOnTheScreen();
});

test('says when there is no speech engine', async () => {
  const {services} = await launchOnboardedApp();
  services.speech.mode = 'unavailable';

  await pressButton(/^Start quick run/);

  expect(getAlert(/Cues will vibrate instead/)).toBeOnTheScreen();
});
