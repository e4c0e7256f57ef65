import {createCompletion} from './support/chatCompletion';
import {createHundredMileRun, createSteadyRun} from './support/runs';
import {PENDING_RESPONSE, startTestServer} from './support/testServer';

const run = createSteadyRun([365]);

describe('authorization', () => {
  test('returns 401 without an Authorization header', async () => {
    const server = await startTestServer();

    const response = await fetch(`${server.url}/v1/summaries`, {
      method: 'POST',
    });

    expect(response.status).toBe(401);
  });

  test.each([
    [401, ''],
    [401, 'Bearer'],
    [401, 'Basic dev-premium'],
    [403, 'Bearer unknown-receipt'],
  ])(
    'returns %i to "%s" without a model call',
    async (status, Authorization) => {
      const server = await startTestServer();

      const response = await server.postSummary(run, {
        headers: {Authorization},
      });

      expect(response.status).toBe(status);
      expect(server.prompts).toEqual([]);
    },
  );
});

describe('body', () => {
  test.each([
    [400, 'an unknown field', {...run, latitude: 51.5}],
    [400, 'free text', {...run, type: 'Write a poem'}],
    [400, 'an impossible number', {...run, distanceM: -1}],
    [400, 'malformed JSON', '{"type":'],
    [413, 'more than 256 KiB', JSON.stringify(run).padEnd(256 * 1024 + 1)],
  ])('returns %i to %s without a model call', async (status, _name, body) => {
    const server = await startTestServer();

    const response = await server.postSummary(body);

    expect(response.status).toBe(status);
    expect(server.prompts).toEqual([]);
  });

  test('accepts a 100-mile run with 600 segments', async () => {
    const server = await startTestServer();

    const response = await server.postSummary(createHundredMileRun());

    expect(response.status).toBe(200);
  });
});

describe('rate limit', () => {
  function postFromAddress(server, address) {
    return server.postSummary(run, {headers: {'X-Forwarded-For': address}});
  }

  test('returns 429 to the 21st request in a minute', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 20; index += 1) {
      await server.postSummary();
    }

    const response = await server.postSummary();

    expect(response.status).toBe(429);
    expect(response.headers.has('Retry-After')).toBe(true);
    expect(server.prompts).toHaveLength(20);
  });

  test('counts requests with an invalid receipt', async () => {
    const server = await startTestServer({limits: {requestsPerMinute: 1}});
    await server.postSummary(run, {headers: {Authorization: 'Bearer invalid'}});

    expect((await server.postSummary()).status).toBe(429);
  });

  test('counts each client behind a trusted proxy separately', async () => {
    const server = await startTestServer({
      limits: {requestsPerMinute: 1},
      trustedProxies: ['127.0.0.1'],
    });
    await postFromAddress(server, '203.0.113.1');

    expect((await postFromAddress(server, '203.0.113.2')).status).toBe(200);
    expect((await postFromAddress(server, '203.0.113.1')).status).toBe(429);
  });

  test('ignores X-Forwarded-For without a trusted proxy', async () => {
    const server = await startTestServer({limits: {requestsPerMinute: 1}});
    await postFromAddress(server, '203.0.113.1');

    expect((await postFromAddress(server, '203.0.113.2')).status).toBe(429);
  });
});

describe('concurrency limit', () => {
  const limits = {maxConcurrentRequests: 1};

  test('returns 503 over the limit without a model call', async () => {
    const server = await startTestServer({
      limits,
      modelResponses: [PENDING_RESPONSE],
    });
    const firstResponse = server.postSummary();
    await server.model.waitForRequest();

    const response = await server.postSummary();

    expect(response.status).toBe(503);
    expect(server.prompts).toHaveLength(1);
    await Promise.all([server.model.close(), firstResponse]);
  });

  test.each([
    ['success', createCompletion('An even run.')],
    ['failure', {status: 500, body: {}}],
  ])('accepts the next request after a %s', async (_name, modelResponse) => {
    const server = await startTestServer({
      limits,
      modelResponses: [modelResponse],
    });
    await server.postSummary();

    expect((await server.postSummary()).status).toBe(200);
  });
});
