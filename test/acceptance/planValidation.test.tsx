import {screen} from '@testing-library/react-native';
import {
  launchOnboardedApp,
  pressButton,
  typeDuration,
} from '../support/testApp';

test('rejects a steady plan with a target of 1:00', async () => {
  const app = await launchOnboardedApp();
  await pressButton('New plan');
  await typeDuration('Target pace', '1', '00');

  await pressButton('Save');

  expect(
    screen.getByRole('alert', {name: 'Enter a pace from 2:30 to 20:00.'}),
  ).toBeOnTheScreen();
  expect(await app.getRows('plans')).toEqual([]);
});
