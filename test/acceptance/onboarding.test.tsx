import {screen} from '@testing-library/react-native';
import {loadProfile} from '../../src/database/profileRepository';
import {createFakeServices} from '../fakes/fakeServices';
import {launchApp, pressButton, selectOption} from '../support/testApp';

async function completeOnboarding() {
  const app = await launchApp(createFakeServices({locale: 'en-US'}));
  await selectOption(/^Kilometers/);
  await pressButton('Next');
  await selectOption('Steady, 6:00 /km');
  await pressButton('Next');
  await pressButton('Continue');
  return app;
}

test('shows the empty states on Home after onboarding', async () => {
  await completeOnboarding();

  expect(
    screen.getByText('No plans yet – create one or start a quick run.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^No runs yet/)).toBeOnTheScreen();
});

test('stores km and 360 in the profile', async () => {
  const {services} = await completeOnboarding();

  expect(await loadProfile(services.keyValueStorage)).toMatchObject({
    unit: 'km',
    defaultPaceSec: 360,
    onboarded: true,
  });
});
