import {screen} from '@testing-library/react-native';
import {launchApp, pressButton, selectOption} from '../support/testApp';
import {createOnboardedServices} from '../support/testRuntime';

test('unlocks intervals with Restore after a reinstall', async () => {
  const previousInstall = await createOnboardedServices({isPremium: true});
  await launchApp(await previousInstall.reinstallApp());
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Continue');
  await pressButton('New plan');
  await selectOption('Interval');

  await pressButton('Restore');

  expect(screen.getByRole('radio', {name: 'Interval'})).toBeChecked();
  expect(screen.getByRole('button', {name: 'Add segment'})).toBeOnTheScreen();
});
