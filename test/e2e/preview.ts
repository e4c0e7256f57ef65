import {test as baseTest, expect, type Page} from '@playwright/test';

/** Drives the app in the frame, and the simulator panel beside it. */
function createPreview(page: Page) {
  const app = page.getByRole('main', {name: 'App'});
  const panel = page.getByRole('complementary', {name: 'Simulator'});

  const getButton = (name: string | RegExp) =>
    app.getByRole('button', {name, exact: true});
  const getHeading = (name: string) =>
    app.getByRole('heading', {name, exact: true});
  const getText = (text: string | RegExp) =>
    app.getByText(text).filter({visible: true});
  const pressButton = (name: string | RegExp) => getButton(name).click();

  return {
    app,
    panel,
    getButton,
    getHeading,
    getText,
    pressButton,
    selectOption: (name: string | RegExp) =>
      app.getByRole('radio', {name}).click(),
    selectTab: (name: string) => app.getByRole('tab', {name}).click(),
    setSimulatorOption: (label: string, option: string) =>
      panel.getByLabel(label, {exact: true}).selectOption({label: option}),
    waitForCue: (text: string | RegExp) =>
      expect(panel.getByRole('log')).toContainText(text, {timeout: 100_000}),
    async completeOnboarding() {
      await pressButton('Next');
      await pressButton('Next');
      await pressButton('Continue');
      await expect(getHeading('Ready to run?')).toBeVisible();
    },
    /** Holds the button until its action removes it. */
    async holdButton(name: string) {
      await getButton(name).hover();
      await page.mouse.down();
      await expect(getButton(name)).toBeHidden();
      await page.mouse.up();
    },
  };
}

export type Preview = ReturnType<typeof createPreview>;

/** Opens a fresh install in a metric locale, and fails on an uncaught error. */
export const test = baseTest.extend<{preview: Preview}>({
  locale: 'en-AU',
  async preview({page}, provide) {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await page.goto('/');
    await provide(createPreview(page));
    expect(errors).toEqual([]);
  },
});
