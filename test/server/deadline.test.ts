import {once} from 'node:events';
import {request} from 'node:http';
import {createSteadyRun} from './support/runs';
import {PENDING_RESPONSE, startTestServer} from './support/testServer';

const limits = {deadlineMs: 1000};

test('returns 504 when the model does not respond', async () => {
  const server = await startTestServer({
    limits,
    modelResponses: [PENDING_RESPONSE],
  });

  expect((await server.postSummary()).status).toBe(504);
});

test('returns 504 and aborts a verification that does not finish', async () => {
  let abortEvent;
  const getEntitlement = (_receipt, signal) => {
    abortEvent = once(signal, 'abort');
    return new Promise<never>(() => {});
  };
  const server = await startTestServer({
    limits,
    receiptVerifier: {getEntitlement},
  });

  expect((await server.postSummary()).status).toBe(504);
  await expect(abortEvent).resolves.toHaveLength(1);
});

test('returns 408 when the upload stalls', async () => {
  const server = await startTestServer({limits});
  const upload = request(`${server.url}/v1/summaries`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', 'Content-Length': 100},
  });

  upload.write('{"type":');

  const [response] = await once(upload, 'response');
  expect(response.statusCode).toBe(408);
});

describe('when the client disconnects', () => {
  let server;

  beforeEach(async () => {
    server = await startTestServer({
      limits: {maxConcurrentRequests: 1, deadlineMs: 120_000},
      modelResponses: [PENDING_RESPONSE],
    });
    const controller = new AbortController();
    const response = server.postSummary(createSteadyRun([365]), {
      signal: controller.signal,
    });
    const modelRequest = await server.model.waitForRequest();
    controller.abort();
    await Promise.allSettled([response, modelRequest.closed]);
  });

  test('cancels the model call and accepts the next request', async () => {
    expect((await server.postSummary()).status).toBe(200);
  });

  test('logs no failure', () => {
    expect(server.logLines).toEqual([]);
  });
});
