import {removeActivity} from '../../src/store/activityThunks';
import {requestAiSummary} from '../../src/store/aiSummaryThunks';
import {selectRunReport} from '../../src/store/selectors';
import {deferNextCall} from '../support/faults';
import {
  launchAppWithSavedRun,
  launchHeadlessApp,
} from '../support/runScenarios';

let app;

const requestSummary = () => app.dispatch(requestAiSummary(app.report));
const readSummary = (launch = app) =>
  launch.readQuery('getAiSummary', app.activityId);

async function startRequest() {
  const sendResponse = deferNextCall(
    app.services.summaryClient,
    'requestSummary',
  );
  const request = requestSummary();
  await app.services.flushPromises();
  return function completeRequest() {
    sendResponse('An even run.');
    return request;
  };
}

beforeEach(async () => {
  app = await launchAppWithSavedRun({isPremium: true});
});

test('goes from none to pending to ready', async () => {
  expect(await readSummary()).toBeNull();

  const completeRequest = await startRequest();
  expect(await readSummary()).toMatchObject({status: 'pending'});

  await completeRequest();
  expect(await readSummary()).toMatchObject({
    status: 'ready',
    text: 'An even run.',
  });
});

test.each([
  'offline',
  'timeout',
  'notEntitled',
  'busy',
  'server',
  'notConfigured',
])('stores the failure "%s"', async failureReason => {
  app.services.summaryClient.mode = failureReason;

  await requestSummary();

  expect(await app.getRows('aiSummaries')).toMatchObject([
    {status: 'failed', failureReason},
  ]);
});

test('replaces a failure on retry', async () => {
  app.services.summaryClient.mode = 'server';
  await requestSummary();

  app.services.summaryClient.mode = 'succeed';
  await requestSummary();

  expect(await readSummary()).toMatchObject({
    status: 'ready',
    failureReason: null,
  });
});

test('reads a fresh receipt for each request', async () => {
  const {billing, summaryClient} = app.services;
  jest
    .spyOn(billing, 'getReceipt')
    .mockResolvedValueOnce('first')
    .mockResolvedValueOnce('second');

  await requestSummary();
  await requestSummary();

  expect(summaryClient.requests).toMatchObject([
    {receipt: 'first'},
    {receipt: 'second'},
  ]);
});

test('never stores the receipt', async () => {
  const {keyValueStorage, sqlDriver, summaryClient} = app.services;

  await requestSummary();

  const storedText = JSON.stringify([
    sqlDriver.statements,
    [...keyValueStorage.items],
    app.getState(),
  ]);
  expect(storedText).not.toContain(summaryClient.requests[0].receipt);
});

test('sends nothing after a refund that the cache has not seen', async () => {
  await app.services.billing.refundSubscription();

  await requestSummary();

  expect(app.services.summaryClient.requests).toEqual([]);
  expect(await readSummary()).toMatchObject({failureReason: 'notEntitled'});
});

test('fails as offline when the store is unreachable', async () => {
  app.services.billing.mode = 'offline';

  await requestSummary();

  expect(await readSummary()).toMatchObject({failureReason: 'offline'});
});

test('times out when the store never supplies a receipt', async () => {
  deferNextCall(app.services.billing, 'getReceipt');

  requestSummary();
  await app.services.advanceTime(15_000);

  expect(await app.getRows('aiSummaries')).toMatchObject([
    {failureReason: 'timeout'},
  ]);
});

test('sends one request when asked twice', async () => {
  await Promise.all([requestSummary(), requestSummary()]);

  expect(app.services.summaryClient.requests).toHaveLength(1);
});

test('marks a pending summary as failed at the next launch', async () => {
  await startRequest();

  const nextApp = await app.relaunch();

  expect(await nextApp.getRows('aiSummaries')).toMatchObject([
    {status: 'failed'},
  ]);
});

test('launches with a pending summary on a full disk', async () => {
  await startRequest();
  const services = app.services.killProcess();
  services.sqlDriver.isWriteFailing = true;

  const nextApp = await launchHeadlessApp(services);

  expect(nextApp.getState().launch).toBe('ready');
  expect(await readSummary(nextApp)).toMatchObject({status: 'failed'});
});

test('does not stay pending when the outcome cannot be written', async () => {
  const completeRequest = await startRequest();
  await readSummary();
  app.services.sqlDriver.isWriteFailing = true;

  await expect(completeRequest()).rejects.toThrow('disk is full');

  expect(await readSummary()).toMatchObject({status: 'failed'});
});

test('drops the response for an activity that was deleted meanwhile', async () => {
  const completeRequest = await startRequest();
  await app.dispatch(removeActivity(app.activityId));

  await completeRequest();

  expect(await app.getRows('aiSummaries')).toEqual([]);
});

test('keeps a summary that was requested before Save', async () => {
  await app.startRun();
  await app.runAtPace(360, 90);
  await app.finishRun();
  await app.dispatch(requestAiSummary(selectRunReport(app.getState())));

  const activityId = await app.saveRun();

  expect(await app.getRows('aiSummaries')).toMatchObject([
    {activityId, status: 'ready'},
  ]);
});

test('stays readable after Premium lapses', async () => {
  await requestSummary();
  await app.services.billing.lapseSubscription();

  const summary = await readSummary(await app.relaunch());

  expect(summary.text).toBe(app.services.summaryClient.text);
});
