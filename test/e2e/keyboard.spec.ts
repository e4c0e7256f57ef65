import {expect} from '@playwright/test';
import {test} from './preview';

const KEYBOARD_HEIGHT = 300;

test('keeps each plan field and Save in view at 360 × 640 with a keyboard', async ({
  page,
  preview,
}) => {
  await preview.completeOnboarding();
  await preview.pressButton('New plan');
  const inputs = preview.app.getByRole('textbox');
  await expect(inputs).toHaveCount(6);

  for (const input of await inputs.all()) {
    await page.setViewportSize({width: 360, height: 640});
    await input.click();

    await page.setViewportSize({width: 360, height: 640 - KEYBOARD_HEIGHT});

    await expect(input).toBeInViewport({ratio: 0.9});
    await expect(preview.getButton('Save')).toBeInViewport({ratio: 1});
  }
});
