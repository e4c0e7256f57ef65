import {screen} from '@testing-library/react-native';
import {
  launchAppWithSavedRun,
  pressButton,
  selectTab,
} from '../support/testApp';

test('shows the empty state after the only run is deleted', async () => {
  await launchAppWithSavedRun();
  await selectTab('History');
  await pressButton(/Morning run/);

  await pressButton('Delete run');

  expect(screen.getByText('Your runs will appear here.')).toBeOnTheScreen();
});
