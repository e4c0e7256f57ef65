import {expect} from '@playwright/test';
import {test} from './preview';

test('goes from the free tier through an interval run to an AI summary', async ({
  preview,
}) => {
  await preview.completeOnboarding();
  await preview.pressButton('New plan');
  await preview.app.getByLabel('Name').fill('Track night');
  await preview.selectOption('Interval');
  await expect(preview.getHeading('Evenstride Premium')).toBeVisible();
  await preview.pressButton('Buy');
  await preview.pressButton('Save');

  await preview.setSimulatorOption('Time speed-up', '30×');
  await preview.pressButton('Start Track night');
  await preview.waitForCue('Workout complete');
  await preview.setSimulatorOption('Time speed-up', '1×');
  await preview.holdButton('Finish');
  await preview.pressButton('Get AI summary');

  await expect(preview.getText(/^(Work \d|Recover)$/)).toHaveCount(6);
  await expect(preview.getText(/work segment/)).toBeVisible();
});
