import {screen} from '@testing-library/react-native';
import {colors} from '../../src/theme';
import {
  applyUpdate,
  getButton,
  getHeading,
  mountApp,
  pressButton,
} from '../support/testApp';
import {createOnboardedServices, launchRuntime} from '../support/testRuntime';

async function openRunSummary({paceSec = 360, durationSec = 120} = {}) {
  const app = await launchRuntime(await createOnboardedServices());
  await app.startRun();
  await app.runAtPace(paceSec, durationSec);
  await app.finishRun();
  await mountApp(app);
  return app;
}

test('shows the share of time on pace and the cue count', async () => {
  await openRunSummary({paceSec: 420, durationSec: 70});

  expect(screen.getByText('0% on pace · 2 cues')).toBeOnTheScreen();
});

test('summarizes the pace chart in words', async () => {
  await openRunSummary();

  expect(
    screen.getByLabelText(/^Pace chart. Fastest, 6 minutes per kilometer/),
  ).toBeOnTheScreen();
});

test.each([
  ['Save', {paceSec: 360, durationSec: 60}],
  ['Discard', {paceSec: 360, durationSec: 59}],
  ['Discard', {paceSec: 900, durationSec: 80}],
])('makes %s the default after %j', async (buttonName, run) => {
  await openRunSummary(run);

  expect(getButton(buttonName)).toHaveStyle({backgroundColor: colors.primary});
});

test('leads to Activity detail after Save', async () => {
  await openRunSummary();

  await pressButton('Save');

  expect(getHeading('Morning run')).toBeOnTheScreen();
});

test('shows the saved run on Home', async () => {
  await openRunSummary();
  await pressButton('Save');

  await pressButton('Back');

  expect(getButton(/Morning run/)).toBeOnTheScreen();
});

test('keeps the summary when Save fails', async () => {
  const {services} = await openRunSummary();
  services.sqlDriver.isWriteFailing = true;

  await pressButton('Save');

  expect(
    screen.getByText(/Couldn't save. Your run is still here/),
  ).toBeOnTheScreen();
  expect(getHeading('Run summary')).toBeOnTheScreen();
});

test('keeps the run when Discard is not confirmed', async () => {
  const {services} = await openRunSummary();
  services.dialogs.nextResult = false;

  await pressButton('Discard');

  expect(getHeading('Run summary')).toBeOnTheScreen();
});

test('returns to an empty Home when Discard is confirmed', async () => {
  await openRunSummary();

  await pressButton('Discard');

  expect(screen.getByText(/^No runs yet/)).toBeOnTheScreen();
});

test('makes the average the default pace in one tap', async () => {
  const {store} = await openRunSummary({paceSec: 400, durationSec: 420});

  await pressButton('Make 6:40 my default');

  expect(store.getState().profile.defaultPaceSec).toBe(400);
});

test('requests the AI summary once a free runner has subscribed', async () => {
  const {services} = await openRunSummary();
  await pressButton('Get AI summary');

  await pressButton('Buy');
  await applyUpdate();

  expect(screen.getByText(services.summaryClient.text)).toBeOnTheScreen();
});
