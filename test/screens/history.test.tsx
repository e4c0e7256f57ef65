import {screen} from '@testing-library/react-native';
import {INTERVAL_PLAN} from '../support/plans';
import {mountApp, selectOption, selectTab} from '../support/testApp';
import {createOnboardedServices, launchRuntime} from '../support/testRuntime';

beforeEach(async () => {
  const app = await launchRuntime(
    await createOnboardedServices({isPremium: true}),
  );
  await app.startRun();
  await app.runAtPace(360, 360);
  await app.saveRun();
  await app.startRun(INTERVAL_PLAN);
  await app.runAtPace(270, 135);
  await app.saveRun();
  await mountApp(app);
  await selectTab('History');
});

function getListedNames() {
  return screen
    .getAllByText(/^(Morning run|Minute repeats)$/)
    .map(name => name.props.children);
}

test('lists the newest run first', () => {
  expect(getListedNames()).toEqual(['Minute repeats', 'Morning run']);
});

test('filters the list by type', async () => {
  await selectOption('Steady');

  expect(getListedNames()).toEqual(['Morning run']);
});

test('filters the trends by type', async () => {
  await selectOption('Interval');

  expect(screen.getByText('0.5 km this week')).toBeOnTheScreen();
});

test('gives the weekly pace as total time over total distance', () => {
  expect(
    screen.getByLabelText(/no pace, 5 minutes 30 seconds per kilometer\.$/),
  ).toBeOnTheScreen();
});
