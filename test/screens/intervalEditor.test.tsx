import {screen} from '@testing-library/react-native';
import {INTERVAL_PLAN} from '../support/plans';
import {
  changeValue,
  getAlert,
  launchOnboardedApp,
  pressButton,
  selectOption,
  typeDuration,
  typeText,
} from '../support/testApp';

async function openIntervalEditor(plan = INTERVAL_PLAN) {
  const app = await launchOnboardedApp({isPremium: true, plans: [plan]});
  await pressButton('Edit Minute repeats');
  return app;
}

function getSegmentLabels() {
  return screen
    .getAllByRole('button', {name: /^Segment \d/})
    .map(row => row.props.accessibilityLabel);
}

test('estimates the total', async () => {
  await openIntervalEditor();

  await typeText('Repeats', '6');

  expect(screen.getByText('about 12 min, 2.2 km')).toBeOnTheScreen();
});

test('fills in the segments of a template', async () => {
  await openIntervalEditor();

  await pressButton('8 × 400 m');

  expect(getSegmentLabels()).toEqual([
    'Segment 1, Warm-up, 10:00',
    'Segment 2, Work, 400 m at 5:05 /km',
    'Segment 3, Recover, 1:30',
    'Segment 4, Cool-down, 10:00',
  ]);
});

test("keeps the runner's own name when a template is applied", async () => {
  await openIntervalEditor();

  await pressButton('Tempo');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Minute repeats');
});

test('keeps the segments when a template is not confirmed', async () => {
  const {services} = await openIntervalEditor();
  services.dialogs.nextResult = false;

  await pressButton('Tempo');

  expect(getSegmentLabels()).toHaveLength(2);
});

test('saves an added distance segment', async () => {
  const app = await openIntervalEditor();
  await pressButton('Add segment');
  await selectOption('Meters');
  await typeText('Distance', '800');
  await typeDuration('Segment pace', '4', '30');

  await pressButton('Save');

  expect((await app.getRows('segments')).at(-1)).toMatchObject({
    order: 3,
    measure: 'distance',
    amount: 800,
    targetPaceSec: 270,
  });
});

test('removes the target of a segment', async () => {
  await openIntervalEditor();
  await pressButton(/^Segment 1/);

  await changeValue('Coach my pace', false);

  expect(getSegmentLabels()[0]).toBe('Segment 1, Work, 1:00');
});

test('moves a segment down', async () => {
  await openIntervalEditor();
  await pressButton(/^Segment 1/);

  await pressButton('Move down');

  expect(getSegmentLabels()).toEqual([
    'Segment 1, Recover, 1:00',
    'Segment 2, Work, 1:00 at 5:00 /km',
  ]);
});

test('moves a segment first when it becomes a warm-up', async () => {
  await openIntervalEditor();
  await pressButton(/^Segment 2/);

  await changeValue('Kind', 'warmup');

  expect(getSegmentLabels()[0]).toBe('Segment 1, Warm-up, 1:00');
});

test('requires a segment', async () => {
  await openIntervalEditor({
    ...INTERVAL_PLAN,
    segments: INTERVAL_PLAN.segments.slice(0, 1),
  });
  await pressButton(/^Segment 1/);
  await pressButton('Remove segment');

  await pressButton('Save');

  expect(getAlert('Add at least one segment.')).toBeOnTheScreen();
});

test('offers no 21st segment', async () => {
  await openIntervalEditor({
    ...INTERVAL_PLAN,
    segments: Array(20).fill(INTERVAL_PLAN.segments[0]),
  });

  expect(screen.queryByText('Add segment')).toBeNull();
  expect(
    screen.getByText('A plan can have up to 20 segments.'),
  ).toBeOnTheScreen();
});

test('shows the error of a collapsed segment', async () => {
  await openIntervalEditor();
  await pressButton(/^Segment 1/);
  await typeDuration('Duration', '0', '09');

  await pressButton('Done');

  expect(
    getAlert('Enter a time from 10 seconds to 120 minutes.'),
  ).toBeOnTheScreen();
});
