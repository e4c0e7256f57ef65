import {DEV_RECEIPT} from '../../dev/server/devReceiptVerifier';
import {createSteadyRun} from './support/runs';
import {startTestServer} from './support/testServer';

const run = createSteadyRun([365]);

function createExpectedEntry(statusCode) {
  return {
    level: 30,
    time: expect.any(Number),
    pid: expect.any(Number),
    hostname: expect.any(String),
    reqId: 'req-1',
    msg: 'Request completed',
    statusCode,
    durationMs: expect.any(Number),
  };
}

test.each([
  [200, run, DEV_RECEIPT],
  [400, {...run, notes: 'With Sam'}, DEV_RECEIPT],
  [400, 'With Sam', DEV_RECEIPT],
  [403, run, 'unknown-receipt'],
])(
  'logs only the status and duration of a %i',
  async (status, body, receipt) => {
    const server = await startTestServer();

    await server.postSummary(body, {
      headers: {Authorization: `Bearer ${receipt}`},
    });

    expect(server.logLines.map(line => JSON.parse(line))).toEqual([
      createExpectedEntry(status),
    ]);
  },
);

test('does not log the URL of an unknown route', async () => {
  const server = await startTestServer();

  await fetch(`${server.url}/v2/summaries?receipt=${DEV_RECEIPT}`);

  expect(server.logLines.map(line => JSON.parse(line))).toEqual([
    createExpectedEntry(404),
  ]);
});

test('neither logs nor returns the message of an unexpected error', async () => {
  const getEntitlement = receipt => Promise.reject(new RangeError(receipt));
  const server = await startTestServer({receiptVerifier: {getEntitlement}});

  const response = await server.postSummary();

  expect(response.status).toBe(500);
  expect(await response.json()).toEqual({message: 'Internal server error'});
  expect(server.logLines.join()).toContain('RangeError');
  expect(server.logLines.join()).not.toContain(DEV_RECEIPT);
});

test('sends the model no receipt and no client address', async () => {
  const server = await startTestServer({trustedProxies: ['127.0.0.1']});

  await server.postSummary(run, {headers: {'X-Forwarded-For': '203.0.113.7'}});

  const modelRequests = JSON.stringify(server.model.requests);
  expect(modelRequests).toContain('6:05 /km');
  expect(modelRequests).not.toContain(DEV_RECEIPT);
  expect(modelRequests).not.toContain('203.0.113.7');
});
