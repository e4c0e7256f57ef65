import axios from 'axios';
import {inspect} from 'node:util';
import {DEV_RECEIPT} from '../../dev/server/devReceiptVerifier';
import {
  createSummaryClient,
  requireHttpsUrl,
  SummaryError,
} from '../../src/services/summaryClient';
import {createSteadyRun} from './support/runs';
import {
  MODEL_TEXT,
  PENDING_RESPONSE,
  startTestServer,
} from './support/testServer';

const run = createSteadyRun([365]);

function requestSummary(baseUrl, receipt = DEV_RECEIPT) {
  return createSummaryClient(baseUrl).requestSummary(run, receipt);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('requestSummary', () => {
  test('sends the body unchanged and returns the text', async () => {
    const server = await startTestServer();

    expect(await requestSummary(server.url)).toBe(MODEL_TEXT);
    expect(server.requestBodies).toEqual([run]);
  });

  test('accepts a base URL with a trailing slash', async () => {
    const server = await startTestServer();

    expect(await requestSummary(`${server.url}/`)).toBe(MODEL_TEXT);
  });

  test.each([
    {status: 401, reason: 'notEntitled', receipt: ''},
    {status: 403, reason: 'notEntitled', receipt: 'unknown-receipt'},
    {status: 429, reason: 'busy', limits: {requestsPerMinute: 0}},
    {status: 503, reason: 'busy', limits: {maxConcurrentRequests: 0}},
    {status: 502, reason: 'server', modelResponses: [{status: 500, body: {}}]},
    {
      status: 504,
      reason: 'server',
      modelResponses: [PENDING_RESPONSE],
      limits: {deadlineMs: 1000},
    },
  ])(
    'reports $status as $reason',
    async ({status, reason, receipt, ...options}) => {
      const server = await startTestServer(options);

      await expect(requestSummary(server.url, receipt)).rejects.toMatchObject({
        reason,
      });
      expect(server.logLines.join()).toContain(`"statusCode":${status}`);
    },
  );

  test('reports a 200 without text as server', async () => {
    const server = await startTestServer({
      summaryWriter: {writeSummary: async () => ''},
    });

    await expect(requestSummary(server.url)).rejects.toMatchObject({
      reason: 'server',
    });
  });

  test('reports a refused connection as offline', async () => {
    const server = await startTestServer();
    await server.close();

    await expect(requestSummary(server.url)).rejects.toMatchObject({
      reason: 'offline',
    });
  });

  test('reports timeout after 15 s without a response', async () => {
    const server = await startTestServer({
      modelResponses: [PENDING_RESPONSE],
      limits: {deadlineMs: 120_000},
    });
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
    const post = jest.spyOn(axios, 'post');
    const summary = requestSummary(server.url);
    await server.model.waitForRequest();

    jest.advanceTimersByTime(14_999);
    expect(post.mock.calls[0][2].signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);

    await expect(summary).rejects.toMatchObject({reason: 'timeout'});
  });

  test('reports notConfigured and sends nothing without a base URL', async () => {
    const post = jest.spyOn(axios, 'post').mockImplementation();

    await expect(requestSummary(null)).rejects.toMatchObject({
      reason: 'notConfigured',
    });
    expect(post).not.toHaveBeenCalled();
  });

  test('rejects with an error that does not contain the receipt', async () => {
    const server = await startTestServer();

    const [{reason: error}] = await Promise.allSettled([
      requestSummary(server.url, 'secret-receipt'),
    ]);

    expect(error).toBeInstanceOf(SummaryError);
    expect(inspect(error, {showHidden: true, depth: null})).not.toContain(
      'secret-receipt',
    );
  });
});

describe('requireHttpsUrl', () => {
  test.each([
    null,
    'https://api.example.test',
    'https://example.test:8443/api/',
  ])('returns %s', url => {
    expect(requireHttpsUrl(url)).toBe(url);
  });

  test.each([
    'http://example.test',
    'example.test',
    'https://',
    'https://example .test',
    '',
  ])('rejects "%s", naming the setting', url => {
    expect(() => requireHttpsUrl(url)).toThrow('summaryServerUrl in app.json');
  });
});
