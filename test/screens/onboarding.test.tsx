import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../fakes/fakeServices';
import {
  getAlert,
  getButton,
  getHeading,
  launchApp,
  pressButton,
  pressHardwareBack,
  selectOption,
  typeDuration,
} from '../support/testApp';

async function openPaceStep(options?) {
  const app = await launchApp(createFakeServices(options));
  await pressButton('Next');
  return app;
}

async function openLocationStep(options?) {
  const app = await openPaceStep(options);
  await pressButton('Next');
  return app;
}

test('preselects the unit of the locale', async () => {
  await launchApp(createFakeServices({locale: 'en-US'}));

  expect(screen.getByRole('radio', {name: /^Miles/})).toBeChecked();
});

test('shows what a stepped pace means', async () => {
  await openPaceStep();

  await pressButton('5 seconds slower');

  expect(screen.getByText(/5 km in 30:25/)).toBeOnTheScreen();
});

test('stores a typed pace', async () => {
  const {store} = await openPaceStep();
  await typeDuration('Pace', '4', '37');
  await pressButton('Next');

  await pressButton('Continue');

  expect(store.getState().profile.defaultPaceSec).toBe(277);
});

test('stays on the pace step while the pace is invalid', async () => {
  await openPaceStep();

  await typeDuration('Pace', '1', '00');

  expect(getAlert('Enter a pace from 2:30 to 20:00.')).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

test('keeps the answers after Back', async () => {
  const {services} = await openPaceStep();
  await selectOption(/^Easy/);

  await pressHardwareBack(services);
  await pressButton('Next');

  expect(screen.getByRole('radio', {name: /^Easy/})).toBeChecked();
});

test('explains location before it requests anything', async () => {
  const {services} = await openLocationStep();

  expect(screen.getByText('Location in the background')).toBeOnTheScreen();
  expect(services.permissions.calls).toEqual([]);
});

test('requests background location after foreground location', async () => {
  const {services} = await openLocationStep();

  await pressButton('Continue');

  expect(services.permissions.calls).toEqual([
    'requestLocationPermission',
    'requestBackgroundPermission',
  ]);
});

test('leads to Home when location is refused', async () => {
  await openLocationStep({permissions: {locationResult: 'blocked'}});

  await pressButton('Continue');

  expect(getHeading('Ready to run?')).toBeOnTheScreen();
});
