import {screen} from '@testing-library/react-native';
import {
  applyUpdate,
  getAlert,
  getButton,
  getHeading,
  launchApp,
  pressButton,
} from '../support/testApp';
import {createOnboardedServices, launchRuntime} from '../support/testRuntime';

async function relaunchAfterKill() {
  const killedApp = await launchRuntime(await createOnboardedServices());
  await killedApp.startRun();
  await killedApp.runAtPace(360, 120);
  return launchApp(killedApp.services.killProcess(60_000));
}

test('continues on Live run after Resume', async () => {
  await relaunchAfterKill();

  await pressButton('Resume');

  expect(getButton('Pause')).toBeOnTheScreen();
});

test('leads to Activity detail after Save', async () => {
  await relaunchAfterKill();

  await pressButton('Save');

  expect(getHeading('Morning run')).toBeOnTheScreen();
});

test('explains a Resume without location access', async () => {
  const {services} = await relaunchAfterKill();
  services.permissions.state.locationAccess = 'blocked';

  await pressButton('Resume');

  expect(getAlert(/access is blocked/)).toBeOnTheScreen();
});

test('offers a retry when the database fails to open', async () => {
  const services = await createOnboardedServices();
  services.sqlDriver.isOpenFailing = true;
  await launchApp(services);
  services.sqlDriver.isOpenFailing = false;

  await pressButton('Try again');

  expect(getHeading('Ready to run?')).toBeOnTheScreen();
});

test('keeps recording behind the recovery screen of a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const app = await launchApp(await createOnboardedServices());
  jest.spyOn(app.services.device, 'setKeepAwake').mockImplementationOnce(() => {
    throw new Error('Injected failure in Live run');
  });
  await applyUpdate(app.startRun);

  await applyUpdate(() => app.runAtPace(360, 60));
  await pressButton('Reload screen');

  expect(screen.getByLabelText('Time, 1 minute')).toBeOnTheScreen();
  consoleError.mockRestore();
});
