import {screen} from '@testing-library/react-native';
import {INTERVAL_PLAN} from '../support/plans';
import {
  applyUpdate,
  getAlert,
  getButton,
  getHeading,
  launchOnboardedApp,
  pressButton,
  selectOption,
  typeText,
} from '../support/testApp';

const FORTY_DAYS_MS = 40 * 24 * 3_600_000;

async function openPaywall(billingMode = 'succeed') {
  const {services} = await launchOnboardedApp();
  services.billing.mode = billingMode;
  await pressButton('New plan');
  await typeText('Name', 'Hill day');
  await selectOption('Interval');
  return services;
}

async function launchWithExpiredCache() {
  const {services} = await launchOnboardedApp({
    isPremium: true,
    plans: [INTERVAL_PLAN],
  });
  services.clock.advanceBy(FORTY_DAYS_MS);
  return services;
}

test("shows the store's prices and trial", async () => {
  await openPaywall();

  expect(
    screen.getByRole('radio', {name: 'Monthly, $4.99 / month'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', {
      name: 'Yearly, $29.99 / year, 7-day free trial',
    }),
  ).toBeChecked();
});

test('states the renewal terms of the selected product', async () => {
  await openPaywall();

  await selectOption(/^Monthly/);

  expect(
    screen.getByText(/^\$4.99 a month. Renews automatically/),
  ).toBeOnTheScreen();
});

test.each(['Terms', 'Privacy'])('opens %s', async title => {
  await openPaywall();

  await pressButton(title);

  expect(getHeading(title)).toBeOnTheScreen();
});

test('returns to the intact draft after a purchase', async () => {
  await openPaywall();

  await pressButton('Buy');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hill day');
  expect(screen.getByRole('radio', {name: 'Interval'})).toBeChecked();
});

test('leaves the plan steady after Close', async () => {
  await openPaywall();

  await pressButton('Close');

  expect(screen.getByRole('radio', {name: 'Steady'})).toBeChecked();
});

test('shows that prices are loading', async () => {
  await openPaywall('slow');

  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
});

test('explains an unreachable store', async () => {
  await openPaywall('offline');

  expect(getAlert(/Can't reach the store/)).toBeOnTheScreen();
});

test('loads the prices on a retry', async () => {
  const {billing} = await openPaywall('offline');
  billing.mode = 'succeed';

  await pressButton('Try again');

  expect(getButton('Buy')).toBeEnabled();
});

test('shows no error for a cancelled purchase', async () => {
  await openPaywall('cancel');

  await pressButton('Buy');

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['refuse', /couldn't complete/],
  ['pending', /purchase is pending/],
])(
  "explains the store's response '%s'",
  async (billingMode, expectedMessage) => {
    await openPaywall(billingMode);

    await pressButton('Buy');

    expect(getAlert(expectedMessage)).toBeOnTheScreen();
  },
);

test('unlocks when a pending purchase is approved', async () => {
  const {billing} = await openPaywall('pending');
  await pressButton('Buy');

  await applyUpdate(billing.approvePendingPurchase);

  expect(screen.getByRole('radio', {name: 'Interval'})).toBeChecked();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(getAlert(/Nothing to restore/)).toBeOnTheScreen();
});

test('opens the Paywall from the locked Start of a lapsed plan', async () => {
  const {device} = await launchWithExpiredCache();
  await applyUpdate(device.returnToForeground);

  await pressButton('Start Minute repeats, needs Premium');

  expect(getHeading('Evenstride Premium')).toBeOnTheScreen();
});

test('deletes a lapsed plan', async () => {
  await launchWithExpiredCache();
  await pressButton('Edit Minute repeats');

  await pressButton('Delete plan');

  expect(screen.getByText(/^No plans yet/)).toBeOnTheScreen();
});

test('asks an offline subscriber with an expired cache to connect, and shows no Paywall', async () => {
  const {billing, dialogs} = await launchWithExpiredCache();
  billing.mode = 'offline';
  dialogs.nextResult = false;

  await pressButton(/^Start Minute repeats/);

  expect(dialogs.confirmations).toMatchObject([
    {title: 'Confirm your subscription', confirmLabel: 'Try again'},
  ]);
  expect(getHeading('Ready to run?')).toBeOnTheScreen();
});
