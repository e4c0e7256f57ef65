import {
  applyUpdate,
  launchOnboardedApp,
  startRunFromHome,
} from '../support/testApp';

async function runSlowly(durationSec: number) {
  const app = await launchOnboardedApp({
    profile: {defaultPaceSec: 360, defaultToleranceSec: 15},
  });
  await startRunFromHome(app);
  await applyUpdate(() => app.runAtPace(420, durationSec));
  return app;
}

test('plays one "Speed up" cue after 20 s at 7:00', async () => {
  const app = await runSlowly(20);

  expect(app.getSpokenTexts(/^Speed up/)).toEqual([
    'Speed up. 7 minutes per kilometer.',
  ]);
});

test('plays no second cue within 45 s', async () => {
  // The first cue cannot play before 15 s.
  const app = await runSlowly(15 + 44);

  expect(app.getSpokenTexts(/^Speed up/)).toHaveLength(1);
});
