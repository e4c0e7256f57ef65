import {screen} from '@testing-library/react-native';
import {
  launchOnboardedApp,
  pressButton,
  recordSavedRun,
  selectTab,
} from '../support/testApp';

test('shows the empty state after the only run is deleted', async () => {
  const app = await launchOnboardedApp();
  await recordSavedRun(app);
  await selectTab('History');
  await pressButton(/Morning run/);

  await pressButton('Delete run');

  expect(screen.getByText('Your runs will appear here.')).toBeOnTheScreen();
});
