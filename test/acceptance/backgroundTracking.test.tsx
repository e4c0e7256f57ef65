import {screen} from '@testing-library/react-native';
import {
  launchOnboardedApp,
  mountApp,
  startRunFromHome,
} from '../support/testApp';

async function runFiveMinutesUnmounted() {
  const app = await launchOnboardedApp();
  await startRunFromHome(app);
  screen.unmount();
  app.services.device.moveToBackground();
  await app.runAtPace(250, 300);
  return app;
}

test('accumulates distance while the React tree is unmounted', async () => {
  const app = await runFiveMinutesUnmounted();

  await mountApp(app);

  expect(screen.getByLabelText('Distance, 1.2 kilometers')).toBeOnTheScreen();
});

test('plays cues while the React tree is unmounted', async () => {
  const app = await runFiveMinutesUnmounted();

  expect(app.getSpokenTexts(/^Slow down/)).not.toHaveLength(0);
  expect(app.getSpokenTexts(/^1 kilometer/)).toHaveLength(1);
});

test('returns to Live run, not to "Resume or save"', async () => {
  const app = await runFiveMinutesUnmounted();

  await mountApp(app);

  expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
});
