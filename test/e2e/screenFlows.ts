import {expect, type Locator, type Page} from '@playwright/test';
import type {Preview} from './preview';

/** Called on each screen. The screen is ready once `readyLocator` is visible. */
export type VisitScreen = (
  name: string,
  readyLocator: Locator,
) => Promise<void>;

async function visitSetupScreens(preview: Preview, visitScreen: VisitScreen) {
  await visitScreen('onboarding-unit', preview.getText('Step 1 of 3'));
  await preview.pressButton('Next');
  await visitScreen('onboarding-pace', preview.getText('Step 2 of 3'));
  await preview.pressButton('Next');
  await visitScreen('onboarding-location', preview.getText('Step 3 of 3'));
  await preview.pressButton('Not now');
  await visitScreen('home-empty', preview.getText('No plans yet'));
  await preview.pressButton(/^Start quick run/);
  await visitScreen('pre-run-denied', preview.getButton('Allow location'));
  await preview.pressButton('Back');
  await preview.selectTab('History');
  await visitScreen('history-empty', preview.getText('will appear here'));
  await preview.selectTab('Settings');
  await visitScreen('settings', preview.getHeading('Cues'));
  await preview.pressButton('Privacy');
  await visitScreen('privacy', preview.getHeading('Location'));
}

async function visitSteadyRunScreens(
  preview: Preview,
  visitScreen: VisitScreen,
  page: Page,
) {
  await preview.completeOnboarding();
  await preview.pressButton('New plan');
  await preview.app.getByLabel('Name').fill('');
  await preview.app.getByLabel('Goal distance').fill('5');
  await preview.pressButton('Save');
  await visitScreen('plan-editor', preview.getText('Enter a name.'));
  await preview.app.getByLabel('Name').fill('Easy 5K');
  await preview.pressButton('Save');
  // Without GPS, the countdown cannot end before Wait is pressed.
  await preview.setSimulatorOption('GPS signal', 'Lost');
  await preview.pressButton('Start Easy 5K');
  await preview.pressButton('Wait');
  await preview.setSimulatorOption('GPS signal', 'Good');
  await visitScreen('pre-run', preview.getText('GPS ready'));
  await preview.setSimulatorOption('Time speed-up', '60×');
  await preview.pressButton('Start');
  await preview.waitForCue('1 kilometer in');
  await preview.setSimulatorOption('Time speed-up', '1×');
  await visitScreen('live-run', preview.getButton('Pause'));
  await page.reload();
  await visitScreen('resume-or-save', preview.getHeading('Resume or save'));
  await preview.pressButton('Resume');
  await preview.holdButton('Finish');
  await visitScreen(
    'run-summary',
    preview.app.getByRole('img', {name: /^Pace chart/}),
  );
  await preview.pressButton('Save');
  await visitScreen('activity-detail', preview.getButton('Delete run'));
  await preview.pressButton('Edit name and notes');
  await visitScreen('activity-editor', preview.getHeading('Edit run'));
}

async function visitPremiumScreens(preview: Preview, visitScreen: VisitScreen) {
  await preview.completeOnboarding();
  await preview.pressButton('New plan');
  await preview.selectOption('Interval');
  await visitScreen('paywall', preview.getText('Yearly'));
  await preview.pressButton('Buy');
  await preview.pressButton('8 × 400 m');
  await preview.pressButton(/^Segment 2/);
  await visitScreen('interval-editor', preview.getButton('Done'));
  await preview.pressButton('Save');
  await preview.pressButton('Start 8 × 400 m');
  await preview.pressButton('Skip segment');
  await preview.setSimulatorOption('Time speed-up', '60×');
  await preview.waitForCue('Work 2 of 8');
  await preview.setSimulatorOption('Time speed-up', '1×');
  await visitScreen('live-interval', preview.getButton('Skip segment'));
  await preview.holdButton('Finish');
  await visitScreen('interval-summary', preview.getHeading('Segments'));
}

async function visitHistoryScreens(
  preview: Preview,
  visitScreen: VisitScreen,
  page: Page,
) {
  await preview.completeOnboarding();
  await preview.panel.getByRole('button', {name: 'Add 12 weeks'}).click();
  await expect(preview.getText('No runs yet')).toBeHidden();
  await visitScreen('home', preview.getButton(/Average pace/));
  await preview.selectTab('History');
  await visitScreen('history', preview.getHeading('Weekly distance'));
  await preview.panel.getByLabel('Database fails to open').check();
  await page.reload();
  await visitScreen('database-error', preview.getButton('Try again'));
}

/** Together they visit every screen, each from a fresh install. */
export const SCREEN_FLOWS = {
  setup: visitSetupScreens,
  'steady run': visitSteadyRunScreens,
  premium: visitPremiumScreens,
  history: visitHistoryScreens,
};
