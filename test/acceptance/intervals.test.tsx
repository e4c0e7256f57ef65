import {INTERVAL_PLAN} from '../support/plans';
import {
  applyUpdate,
  holdButton,
  launchOnboardedApp,
  pressButton,
  startRunFromHome,
} from '../support/testApp';

async function completeIntervalRun() {
  const app = await launchOnboardedApp({
    isPremium: true,
    plans: [INTERVAL_PLAN],
  });
  await startRunFromHome(app, 'Start Minute repeats');
  await applyUpdate(() => app.runAtPace(300, 360));
  await holdButton('Finish');
  await pressButton('Save');
  return app;
}

test('saves six segment results', async () => {
  const app = await completeIntervalRun();

  const work = {kind: 'work', sec: 60};
  const recover = {kind: 'recover', sec: 60};
  expect(await app.getRows('segmentResults')).toMatchObject([
    work,
    recover,
    work,
    recover,
    work,
    recover,
  ]);
});

test('announces each segment start', async () => {
  const app = await completeIntervalRun();

  expect(app.getSpokenTexts(/^(Work \d|Recover)/)).toEqual([
    'Work 1 of 3, 1 minute.',
    'Recover, 1 minute.',
    'Work 2 of 3, 1 minute.',
    'Recover, 1 minute.',
    'Work 3 of 3, 1 minute.',
    'Recover, 1 minute.',
  ]);
});
