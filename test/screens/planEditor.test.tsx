import {screen} from '@testing-library/react-native';
import {STEADY_PLAN} from '../support/plans';
import {
  getAlert,
  getButton,
  getHeading,
  launchOnboardedApp,
  pressButton,
  pressHardwareBack,
  typeDuration,
  typeText,
} from '../support/testApp';

async function openPlanEditor(options?) {
  const app = await launchOnboardedApp({plans: [STEADY_PLAN], ...options});
  await pressButton('Edit Easy 5K');
  return app;
}

test("saves a new plan with the profile's defaults", async () => {
  const app = await launchOnboardedApp({
    profile: {defaultPaceSec: 330, defaultToleranceSec: 20, milestoneStep: 0.5},
  });
  await pressButton('New plan');

  await pressButton('Save');

  expect(await app.getRows('plans')).toMatchObject([
    {
      name: 'Steady run',
      targetPaceSec: 330,
      toleranceSec: 20,
      milestoneStep: 0.5,
    },
  ]);
});

test('shows an edit on Home', async () => {
  await openPlanEditor();
  await typeDuration('Target pace', '5', '30');
  await typeText('Goal distance', '21,1');

  await pressButton('Save');

  expect(screen.getByText('Steady · 5:30 /km · 21.1 km')).toBeOnTheScreen();
});

test('shows a name with quotes, emoji and SQL as typed', async () => {
  const name = `"100%" 🏃'); DROP TABLE plans;--`;
  await openPlanEditor();
  await typeText('Name', name);

  await pressButton('Save');

  expect(getButton(`Start ${name}`)).toBeOnTheScreen();
});

test.each([
  ['Name', '', 'Enter a name.'],
  ['Tolerance', '4', 'Enter a tolerance from 5 to 120 seconds.'],
  [
    'Goal distance',
    'far',
    'Enter a goal from 0.1 to 500 km, or leave it empty.',
  ],
  ['Milestone every', '6', 'Enter a distance from 0.25 to 5 km.'],
])(
  'explains an invalid "%s" and keeps its text',
  async (label, text, expectedMessage) => {
    await openPlanEditor();
    await typeText(label, text);

    await pressButton('Save');

    expect(getAlert(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  },
);

test('edits a plan in its own unit', async () => {
  await openPlanEditor({profile: {unit: 'mi'}});

  expect(screen.getByText('per km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Target pace, minutes')).toHaveDisplayValue('6');
});

test('keeps the draft when the write fails', async () => {
  const {services} = await openPlanEditor();
  await typeText('Name', 'Long run');
  services.sqlDriver.isWriteFailing = true;

  await pressButton('Save');

  expect(screen.getByText(/Couldn't save the plan/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Long run');
});

test('leaves an unchanged plan without a question', async () => {
  const {services} = await openPlanEditor();

  await pressButton('Back');

  expect(services.dialogs.confirmations).toEqual([]);
});

test('asks no question after Save', async () => {
  const {services} = await openPlanEditor();
  await typeText('Name', 'Long run');

  await pressButton('Save');

  expect(services.dialogs.confirmations).toEqual([]);
});

test('keeps unsaved changes when leaving is not confirmed', async () => {
  const {services} = await openPlanEditor();
  await typeText('Name', 'Long run');
  services.dialogs.nextResult = false;

  await pressHardwareBack(services);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Long run');
});

test('drops unsaved changes when leaving is confirmed', async () => {
  const {services} = await openPlanEditor();
  await typeText('Name', 'Long run');

  await pressHardwareBack(services);

  expect(getButton('Start Easy 5K')).toBeOnTheScreen();
});

test('keeps the plan when Delete is not confirmed', async () => {
  const {services} = await openPlanEditor();
  services.dialogs.nextResult = false;

  await pressButton('Delete plan');

  expect(getHeading('Edit plan')).toBeOnTheScreen();
});

test('deletes the plan after a confirmation', async () => {
  await openPlanEditor();

  await pressButton('Delete plan');

  expect(screen.getByText(/^No plans yet/)).toBeOnTheScreen();
});
