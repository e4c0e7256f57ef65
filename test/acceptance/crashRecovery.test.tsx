import {screen} from '@testing-library/react-native';
import {
  applyUpdate,
  launchApp,
  launchOnboardedApp,
  startRunFromHome,
} from '../support/testApp';

test('offers "Resume or save" after the app is killed mid-run', async () => {
  const app = await launchOnboardedApp();
  await startRunFromHome(app);
  await applyUpdate(() => app.runAtPace(360, 120));
  screen.unmount();

  await launchApp(app.services.killProcess());

  expect(
    screen.getByRole('heading', {name: 'Resume or save'}),
  ).toBeOnTheScreen();
});
