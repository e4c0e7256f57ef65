import {
  applyUpdate,
  launchOnboardedApp,
  startRunFromHome,
} from '../support/testApp';

test('plays exactly two milestone cues in 2.1 km', async () => {
  const app = await launchOnboardedApp({profile: {milestoneStep: 1}});
  await startRunFromHome(app);

  await applyUpdate(() => app.runAtPace(360, 756));

  expect(app.getSpokenTexts(/kilometers? in/)).toEqual([
    '1 kilometer in 6 minutes. Average 6 minutes per kilometer.',
    '2 kilometers in 12 minutes. Average 6 minutes per kilometer.',
  ]);
});
