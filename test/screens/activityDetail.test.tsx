import {screen} from '@testing-library/react-native';
import {
  applyUpdate,
  getAlert,
  getButton,
  getHeading,
  launchAppWithSavedRun,
  pressButton,
  typeText,
} from '../support/testApp';

async function openActivityDetail() {
  const {services} = await launchAppWithSavedRun({isPremium: true});
  await pressButton(/Morning run/);
  return services;
}

async function editActivityText(label, text) {
  await pressButton('Edit name and notes');
  await typeText(label, text);
  await pressButton('Save');
}

test('shows a new name on Home', async () => {
  await openActivityDetail();
  await editActivityText('Name', 'Park loop');

  await pressButton('Back');

  expect(getButton(/Park loop/)).toBeOnTheScreen();
});

test('shows a note with quotes, emoji and SQL as typed', async () => {
  const notes = `Felt "100%" 🎉'); DELETE FROM activities;--`;
  await openActivityDetail();

  await editActivityText('Notes', notes);

  expect(screen.getByText(notes)).toBeOnTheScreen();
});

test('rejects an empty name', async () => {
  await openActivityDetail();

  await editActivityText('Name', '');

  expect(getAlert('Enter a name.')).toBeOnTheScreen();
});

test('keeps the run when Delete is not confirmed', async () => {
  const {dialogs} = await openActivityDetail();
  dialogs.nextResult = false;

  await pressButton('Delete run');

  expect(getHeading('Morning run')).toBeOnTheScreen();
});

test('shows that an AI summary is pending', async () => {
  const {summaryClient} = await openActivityDetail();
  summaryClient.mode = 'hang';

  await pressButton('Get AI summary');

  expect(getButton('Reading your run…')).toBeBusy();
});

test('shows the AI summary after a retry', async () => {
  const {summaryClient} = await openActivityDetail();
  summaryClient.mode = 'timeout';
  await pressButton('Get AI summary');
  summaryClient.mode = 'succeed';

  await pressButton('Try again');

  expect(screen.getByText(summaryClient.text)).toBeOnTheScreen();
});

test('offers Restore when the server refuses the receipt', async () => {
  const {summaryClient} = await openActivityDetail();
  summaryClient.mode = 'notEntitled';

  await pressButton('Get AI summary');

  expect(getButton('Restore purchases')).toBeOnTheScreen();
});

test('keeps an AI summary readable after Premium lapses', async () => {
  const {billing, device, summaryClient} = await openActivityDetail();
  await pressButton('Get AI summary');

  await billing.lapseSubscription();
  await applyUpdate(device.returnToForeground);

  expect(screen.getByText(summaryClient.text)).toBeOnTheScreen();
});
