import {screen} from '@testing-library/react-native';
import {
  launchOnboardedApp,
  pressButton,
  selectOption,
} from '../support/testApp';

test('opens the Paywall when a free runner picks the interval type', async () => {
  await launchOnboardedApp();
  await pressButton('New plan');

  await selectOption('Interval');

  expect(
    screen.getByRole('heading', {name: 'Evenstride Premium'}),
  ).toBeOnTheScreen();
});
