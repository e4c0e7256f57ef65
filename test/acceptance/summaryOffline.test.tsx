import {screen} from '@testing-library/react-native';
import {launchAppWithSavedRun, pressButton} from '../support/testApp';

async function requestSummaryOffline() {
  const app = await launchAppWithSavedRun({isPremium: true});
  await pressButton(/Morning run/);
  app.services.summaryClient.mode = 'offline';
  await pressButton('Get AI summary');
  return app;
}

test('shows an error with a retry when offline', async () => {
  await requestSummaryOffline();

  expect(
    screen.getByRole('alert', {name: /needs an internet connection/}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('stores the summary as failed', async () => {
  const app = await requestSummaryOffline();

  expect(await app.getRows('aiSummaries')).toMatchObject([{status: 'failed'}]);
});
