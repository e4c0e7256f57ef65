import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {createSummaryClient} from '../../src/services/summaryClient';
import {
  createCertificateChain,
  signTransaction,
} from './support/appleCertificates';
import {createCompletion} from './support/chatCompletion';
import {startLoopbackServer} from './support/loopbackServer';
import {createSteadyRun} from './support/runs';
import {createServerEnvironment} from './support/serverEnvironment';
import {startServerProcess} from './support/serverProcess';

function requestSummary(server, receipt) {
  return createSummaryClient(server.url).requestSummary(
    createSteadyRun([365]),
    receipt,
  );
}

test('the server exits with code 1 and names a missing variable', async () => {
  await expect(startServerProcess('server/main.ts', {})).rejects.toThrow(
    /exited with 1.*LLM_BASE_URL: is not set/s,
  );
});

// Send only App Store receipts here: any other would reach Google's real API.
describe('the configured server', () => {
  const chain = createCertificateChain();
  let keyDirectory;
  let model;
  let server;

  beforeEach(async () => {
    keyDirectory = mkdtempSync(join(tmpdir(), 'evenstride-'));
    model = await startLoopbackServer(() =>
      delay(200, createCompletion('An even run.')),
    );
    server = await startServerProcess(
      'server/main.ts',
      createServerEnvironment(keyDirectory, chain, model.url),
    );
  });

  afterEach(async () => {
    await Promise.all([server.stop(), model.close()]);
    rmSync(keyDirectory, {recursive: true});
  });

  test("returns the model's text for a valid receipt", async () => {
    expect(await requestSummary(server, signTransaction(chain))).toBe(
      'An even run.',
    );
  });

  test('refuses a sandbox receipt by default', async () => {
    const receipt = signTransaction(chain, {environment: 'Sandbox'});

    await expect(requestSummary(server, receipt)).rejects.toMatchObject({
      reason: 'notEntitled',
    });
  });

  test('completes the request in progress on SIGTERM, then exits', async () => {
    const summary = requestSummary(server, signTransaction(chain));
    await model.waitForRequest();

    expect(await Promise.all([summary, server.stop()])).toEqual([
      'An even run.',
      0,
    ]);
  });
});

describe('the dev server', () => {
  let server;

  beforeAll(async () => {
    server = await startServerProcess('dev/server/main.ts', {});
  });

  afterAll(() => server.stop());

  test('summarizes the submitted run for the dev receipt', async () => {
    expect(await requestSummary(server, 'dev-premium')).toContain(
      '1.00 km in 6:05',
    );
  });

  test('refuses any other receipt', async () => {
    await expect(requestSummary(server, 'dev-free')).rejects.toMatchObject({
      reason: 'notEntitled',
    });
  });
});
