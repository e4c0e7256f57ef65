import {screen} from '@testing-library/react-native';
import {STEADY_PLAN} from '../support/plans';
import {
  changeValue,
  getButton,
  getHeading,
  launchAppWithSavedRun,
  launchOnboardedApp,
  pressButton,
  selectTab,
  typeDuration,
} from '../support/testApp';

async function openSettings(options?) {
  const app = await launchOnboardedApp(options);
  await selectTab('Settings');
  return app;
}

async function runWithoutScreen(app, paceSec, durationSec) {
  screen.unmount();
  await app.startRun();
  await app.runAtPace(paceSec, durationSec);
}

async function switchUnit(unit) {
  await selectTab('Settings');
  await changeValue('Unit', unit);
  await selectTab('Home');
}

describe('effect on a run', () => {
  test('the unit sets what is spoken', async () => {
    const app = await openSettings();
    await changeValue('Unit', 'mi');

    await runWithoutScreen(app, 360, 590);

    expect(app.getSpokenTexts(/^1 mile in 9 minutes 39 seconds/)).toHaveLength(
      1,
    );
  });

  test('the default pace is the target of a quick run', async () => {
    const app = await openSettings();
    await typeDuration('Default pace', '7', '00');

    await runWithoutScreen(app, 360, 30);

    expect(app.getSpokenTexts(/^Slow down/)).toHaveLength(1);
  });

  test('a wider tolerance prevents a cue', async () => {
    const app = await openSettings();
    await changeValue('Default tolerance', 90);

    await runWithoutScreen(app, 420, 30);

    expect(app.getSpokenTexts(/^Speed up/)).toEqual([]);
  });

  test('with the voice off, cues vibrate', async () => {
    const app = await openSettings();
    await changeValue('Voice', false);

    await runWithoutScreen(app, 420, 30);

    expect(app.services.speech.texts).toEqual([]);
    expect(app.services.vibrator.pulseCounts).toEqual([1, 2]);
  });

  test('with ducking off, speech leaves other audio alone', async () => {
    const app = await openSettings();
    await changeValue('Lower other audio during cues', false);

    await runWithoutScreen(app, 360, 1);

    expect(app.services.speech.options).toEqual([{duckOtherAudio: false}]);
  });

  test('a shorter cooldown repeats a cue sooner', async () => {
    const app = await openSettings();
    await changeValue('Time between pace cues', 20);

    await runWithoutScreen(app, 420, 44);

    expect(app.getSpokenTexts(/^Speed up/)).toHaveLength(2);
  });

  test('the milestone step sets where milestones play', async () => {
    const app = await openSettings();
    await pressButton('Milestone every, decrease');

    await runWithoutScreen(app, 360, 280);

    expect(app.getSpokenTexts(/^750 meters/)).toHaveLength(1);
  });

  test('milestones omit the pace when that is off', async () => {
    const app = await openSettings();
    await changeValue('Say pace at milestones', false);

    await runWithoutScreen(app, 360, 370);

    expect(app.getSpokenTexts(/^1 kilometer/)).toEqual([
      '1 kilometer in 6 minutes.',
    ]);
  });
});

describe('switching units after 5 km in 30:00', () => {
  beforeEach(async () => {
    await launchAppWithSavedRun({plans: [STEADY_PLAN]}, 1800);
    await switchUnit('mi');
  });

  test('converts the quick run, plans and activities', () => {
    expect(getButton(/^Start quick run/)).toHaveTextContent(/9:39\/mi/);
    expect(getButton('Edit Easy 5K')).toHaveTextContent(/9:39 \/mi · 3.11 mi/);
    expect(getButton(/Morning run/)).toHaveTextContent(/3.11mi.*9:39\/mi/);
  });

  test('shows 6:00 again after switching back', async () => {
    await switchUnit('km');

    expect(screen.getAllByText(/6:00/)).toHaveLength(3);
  });

  test('keeps the splits in the unit of the recording', async () => {
    await pressButton(/Morning run/);

    expect(getHeading('Splits per km')).toBeOnTheScreen();
  });
});

test('keeps the default pace when typing ends on an invalid one', async () => {
  const {store} = await openSettings();

  await typeDuration('Default pace', '3', '00');
  await typeDuration('Default pace', '30', '00');

  expect(store.getState().profile.defaultPaceSec).toBe(360);
});

test('plays a sample cue', async () => {
  const {services} = await openSettings();

  await pressButton('Play a sample cue');

  expect(services.speech.texts).toEqual([
    'Speed up. 6 minutes 30 seconds per kilometer.',
  ]);
});

test('shows Premium as active after a restore', async () => {
  const {services} = await openSettings();
  await services.billing.purchase((await services.billing.getProducts())[0].id);

  await pressButton('Restore purchases');

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('keeps the data when "Delete all data" is not confirmed', async () => {
  const app = await openSettings({plans: [STEADY_PLAN]});
  app.services.dialogs.nextResult = false;

  await pressButton('Delete all data');

  expect(await app.getRows('plans')).toHaveLength(1);
});

test('returns through onboarding to an empty Home after "Delete all data"', async () => {
  await openSettings({plans: [STEADY_PLAN]});

  await pressButton('Delete all data');
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Continue');

  expect(screen.getByText(/^No plans yet/)).toBeOnTheScreen();
});
