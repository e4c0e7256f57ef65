import {
  DEV_RECEIPT,
  devReceiptVerifier,
} from '../../../dev/server/devReceiptVerifier';
import {createServer, type ServerOptions} from '../../../server/app';
import {createModelWriter} from '../../../server/summary/modelWriter';
import {createCompletion} from './chatCompletion';
import {startLoopbackServer, type MockResponse} from './loopbackServer';
import {createSteadyRun} from './runs';

export const MODEL_TEXT = 'You held an even pace. Start relaxed next time.';
export const PENDING_RESPONSE = new Promise<MockResponse>(() => {});

const DEFAULT_RUN = createSteadyRun([365]);

interface TestServerOptions extends Partial<ServerOptions> {
  /** The model's first responses. Later ones contain `MODEL_TEXT`. */
  modelResponses?: (MockResponse | Promise<MockResponse>)[];
}

const closeCallbacks: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(closeCallbacks.splice(0).map(close => close())));

/**
 * Starts the real server and a mock model on 127.0.0.1, until the end of the
 * test. By default it accepts only `DEV_RECEIPT`.
 */
export async function startTestServer({
  modelResponses = [],
  ...options
}: TestServerOptions = {}) {
  const logLines: string[] = [];
  const requestBodies: unknown[] = [];
  const prompts: string[] = [];

  const model = await startLoopbackServer(({body}) => {
    const {messages} = JSON.parse(body);
    prompts.push(messages.map(message => message.content).join('\n'));
    return modelResponses[prompts.length - 1] ?? createCompletion(MODEL_TEXT);
  });
  const server = await createServer({
    receiptVerifier: devReceiptVerifier,
    summaryWriter: createModelWriter({baseUrl: model.url, model: 'mock'}),
    logStream: {write: line => logLines.push(line)},
    ...options,
  });
  server.addHook('preHandler', async request => {
    requestBodies.push(request.body);
  });
  const url = await server.listen({host: '127.0.0.1', port: 0});
  // The startup line contains 127.0.0.1, which is also the client address.
  logLines.length = 0;

  async function close() {
    server.server.closeAllConnections();
    await Promise.all([server.close(), model.close()]);
  }
  closeCallbacks.push(close);

  /** Sends a string `body` as it is, and any other as JSON. */
  function postSummary(
    body: unknown = DEFAULT_RUN,
    {headers, signal}: RequestInit = {},
  ) {
    return fetch(`${url}/v1/summaries`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${DEV_RECEIPT}`,
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      signal,
    });
  }

  function postReceipt(receipt: string) {
    return postSummary(DEFAULT_RUN, {
      headers: {Authorization: `Bearer ${receipt}`},
    });
  }

  return {
    url,
    logLines,
    requestBodies,
    prompts,
    model,
    postSummary,
    postReceipt,
    close,
  };
}
