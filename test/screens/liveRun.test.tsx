import {fireEvent, screen} from '@testing-library/react-native';
import {INTERVAL_PLAN, STEADY_PLAN} from '../support/plans';
import {
  applyUpdate,
  getAlert,
  getHeading,
  holdButton,
  launchOnboardedApp,
  pressButton,
  pressHardwareBack,
  startRunFromHome,
} from '../support/testApp';

async function openLiveRun(plan?) {
  const app = await launchOnboardedApp({isPremium: true});
  await applyUpdate(() => app.startRun(plan));
  return app;
}

function activateWithScreenReader(name) {
  return applyUpdate(() =>
    fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
      nativeEvent: {actionName: 'activate'},
    }),
  );
}

test('hides the pace before 50 m', async () => {
  const app = await openLiveRun();

  await applyUpdate(() => app.runAtPace(360, 15));

  expect(screen.getByLabelText(/^Finding pace/)).toHaveTextContent(/--:--/);
});

test.each([
  [360, 'On pace. Current pace, 6 minutes per kilometer'],
  [420, 'Speed up. Current pace, 7 minutes per kilometer'],
  [300, 'Slow down. Current pace, 5 minutes per kilometer'],
])('shows the band of a %d s pace in words', async (paceSec, expectedLabel) => {
  const app = await openLiveRun();

  await applyUpdate(() => app.runAtPace(paceSec, 40));

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows a weak GPS signal', async () => {
  const app = await openLiveRun();

  for (let pointCount = 0; pointCount < 6; pointCount++) {
    await applyUpdate(() => app.services.advanceTime(1000));
    await applyUpdate(() => app.emitPoint({accuracyM: 40}));
  }

  expect(screen.getByText('GPS weak')).toBeOnTheScreen();
});

test('shows a lost GPS signal', async () => {
  const app = await openLiveRun();

  await applyUpdate(() => app.services.advanceTime(16_000));

  expect(screen.getByText('No GPS')).toBeOnTheScreen();
});

test('stops the time between Pause and Resume', async () => {
  const app = await openLiveRun();
  await applyUpdate(() => app.runAtPace(360, 10));

  await pressButton('Pause');
  await applyUpdate(() => app.runAtPace(360, 10));
  await pressButton('Resume');
  await applyUpdate(() => app.runAtPace(360, 10));

  expect(screen.getByLabelText('Time, 20 seconds')).toBeOnTheScreen();
});

test('keeps recording while locked, through 100 taps, Back and a hold on Finish', async () => {
  const {store, services} = await openLiveRun();
  await pressButton('Lock');

  for (let tapCount = 0; tapCount < 100; tapCount++) {
    screen.getAllByRole('button').forEach(button => fireEvent.press(button));
  }
  await pressHardwareBack(services);
  await holdButton('Finish');

  expect(store.getState()).toMatchObject({
    run: {run: {status: 'running'}},
    recording: {isLocked: true},
  });
});

test('does not finish on a tap', async () => {
  const {store} = await openLiveRun();

  await pressButton('Finish');

  expect(store.getState().run.run.status).toBe('running');
});

test('keeps the screen awake only while Live run is shown', async () => {
  const {services} = await openLiveRun();
  expect(services.device.isKeepAwakeEnabled).toBe(true);

  await holdButton('Finish');

  expect(services.device.isKeepAwakeEnabled).toBe(false);
});

test('tells the runner when writes fail', async () => {
  const app = await openLiveRun();
  app.services.sqlDriver.isWriteFailing = true;

  await applyUpdate(() => app.runAtPace(360, 10));

  expect(getAlert(/Can't save/)).toBeOnTheScreen();
});

test('shows the distance to the goal', async () => {
  const app = await openLiveRun(STEADY_PLAN);

  await applyUpdate(() => app.runAtPace(360, 36));

  expect(screen.getByText('4.90 km to go')).toBeOnTheScreen();
});

test('shows the current and the next segment', async () => {
  const app = await openLiveRun(INTERVAL_PLAN);

  await applyUpdate(() => app.runAtPace(300, 20));

  expect(getHeading('Work 1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('0:40 left')).toBeOnTheScreen();
  expect(screen.getByText('Next: recover, 1:00')).toBeOnTheScreen();
});

test('skips a segment', async () => {
  await openLiveRun(INTERVAL_PLAN);

  await pressButton('Skip segment');

  expect(getHeading('Recover')).toBeOnTheScreen();
});

test('goes from the start to the splits with screen-reader actions only', async () => {
  const app = await launchOnboardedApp();
  await startRunFromHome(app);
  await applyUpdate(() => app.runAtPace(200, 210));

  await pressButton('Pause');
  await pressButton('Lock');
  await activateWithScreenReader('Unlock');
  await activateWithScreenReader('Finish');

  expect(
    screen.getByLabelText('Split 1, 3 minutes 20 seconds per kilometer, fast'),
  ).toBeOnTheScreen();
});
