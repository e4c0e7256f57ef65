import {expect, type Page} from '@playwright/test';
import {test} from './preview';

/** Counts the pointer events that the page receives during `action`. */
async function countTaps(page: Page, action: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = {tapCount: 0};
    document.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  await action();
  return (await counter.jsonValue()).tapCount;
}

test('takes at most 5 taps from a fresh install to a recording run', async ({
  page,
  preview,
}) => {
  const tapCount = await countTaps(page, async () => {
    await preview.completeOnboarding();
    await preview.pressButton(/^Start quick run/);
    await expect(preview.getButton('Pause')).toBeVisible();
  });

  expect(tapCount).toBeLessThanOrEqual(5);
});

test('takes 2 taps to create a plan with the defaults', async ({
  page,
  preview,
}) => {
  await preview.completeOnboarding();

  const tapCount = await countTaps(page, async () => {
    await preview.pressButton('New plan');
    await preview.pressButton('Save');
    await expect(preview.getButton('Start Steady run')).toBeVisible();
  });

  expect(tapCount).toBe(2);
});

for (const buttonName of ['Start quick run', 'Start Steady run']) {
  test(`takes 1 tap on "${buttonName}" from Home to a recording run`, async ({
    page,
    preview,
  }) => {
    await preview.completeOnboarding();
    await preview.pressButton('New plan');
    await preview.pressButton('Save');

    const tapCount = await countTaps(page, async () => {
      await preview.pressButton(new RegExp(`^${buttonName}`));
      await expect(preview.getButton('Pause')).toBeVisible();
    });

    expect(tapCount).toBe(1);
  });
}
