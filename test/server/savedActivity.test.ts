import {DEV_RECEIPT} from '../../dev/server/devReceiptVerifier';
import {createSummaryClient} from '../../src/services/summaryClient';
import {editActivity} from '../../src/store/activityThunks';
import {requestAiSummary} from '../../src/store/aiSummaryThunks';
import {INTERVAL_PLAN} from '../support/plans';
import {launchAppWithSavedRun} from '../support/runScenarios';
import {MODEL_TEXT, startTestServer} from './support/testServer';

const ANY_NUMBER = expect.any(Number);

async function summarizeSavedActivity() {
  const server = await startTestServer();
  const app = await launchAppWithSavedRun({
    isPremium: true,
    plan: INTERVAL_PLAN,
  });
  Object.assign(app.services.summaryClient, createSummaryClient(server.url));
  await app.dispatch(
    editActivity(app.activityId, {name: 'Hyde Park', notes: 'With Sam'}),
  );
  const report = await app.readQuery('getActivityReport', app.activityId);
  await app.dispatch(requestAiSummary(report));
  return {app, server};
}

test("stores the server's summary of a saved activity", async () => {
  const {app} = await summarizeSavedActivity();

  expect(await app.getRows('aiSummaries')).toMatchObject([
    {status: 'ready', text: MODEL_TEXT},
  ]);
});

test('sends no coordinate, ID, name, note or date', async () => {
  const {server} = await summarizeSavedActivity();

  expect(server.requestBodies).toEqual([
    {
      type: 'interval',
      distanceM: expect.closeTo(1111, -1),
      movingSec: 400,
      offPaceCues: ANY_NUMBER,
      splits: [
        {index: 1, distanceM: 1000, sec: 360, paceSec: 360},
        {index: 2, distanceM: expect.closeTo(111, -1), sec: 40, paceSec: 360},
      ],
      segmentResults: [1, 2, 3, 4, 5, 6].map(order => ({
        order,
        kind: order % 2 === 1 ? 'work' : 'recover',
        sec: 60,
        distanceM: expect.closeTo(167, -1),
        avgPaceSec: 360,
        targetPaceSec: order % 2 === 1 ? 300 : null,
        inRangePct: 0,
      })),
    },
  ]);
});

test.each(['logLines', 'prompts'])('leaves no receipt in %s', async field => {
  const {server} = await summarizeSavedActivity();

  expect(server[field]).toEqual([expect.not.stringContaining(DEV_RECEIPT)]);
});
