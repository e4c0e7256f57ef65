import {screen} from '@testing-library/react-native';
import {
  applyUpdate,
  launchOnboardedApp,
  startRunFromHome,
} from '../support/testApp';

beforeEach(async () => {
  const app = await launchOnboardedApp();
  await startRunFromHome(app);
  await applyUpdate(() => app.runAtPace(360, 60));
  await applyUpdate(() => app.standStill(30));
});

test('auto-pauses after standing still for 30 s', () => {
  expect(screen.getByLabelText(/^Auto-paused/)).toBeOnTheScreen();
});

test('adds no moving time while standing still', () => {
  expect(screen.getByLabelText('Time, 1 minute')).toBeOnTheScreen();
});
