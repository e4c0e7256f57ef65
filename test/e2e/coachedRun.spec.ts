import {expect} from '@playwright/test';
import {test} from './preview';

const FIVE_SECONDS_OR_MORE = /^0:(0[5-9]|[1-5]\d)$/;

test('coaches a first run and keeps it after a reload', async ({
  page,
  preview,
}) => {
  await preview.completeOnboarding();
  await preview.setSimulatorOption('Time speed-up', '30×');
  await preview.pressButton(/^Start quick run/);
  await preview.waitForCue('Speed up');
  await preview.waitForCue('1 kilometer in');
  await preview.setSimulatorOption('Time speed-up', '1×');
  await preview.holdButton('Finish');
  await preview.pressButton('Save');
  await expect(preview.getHeading('Activity')).toBeVisible();

  await page.reload();

  await expect(
    preview.getButton(/Distance, 1(\.\d+)? kilometer/),
  ).toBeVisible();
});

test('resumes a run after a reload', async ({page, preview}) => {
  await preview.completeOnboarding();
  await preview.pressButton(/^Start quick run/);
  await expect(preview.getText(FIVE_SECONDS_OR_MORE)).toBeVisible();

  await page.reload();
  await preview.pressButton('Resume');

  await expect(preview.getButton('Pause')).toBeVisible();
});

test('does not finish on a short press', async ({preview}) => {
  await preview.completeOnboarding();
  await preview.pressButton(/^Start quick run/);

  await preview.getButton('Finish').click({delay: 200});

  await expect(preview.getText(FIVE_SECONDS_OR_MORE)).toBeVisible();
});
