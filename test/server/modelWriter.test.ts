import {createModelWriter} from '../../server/summary/modelWriter';
import {computeRunFacts} from '../../server/summary/runFacts';
import {createCompletion} from './support/chatCompletion';
import {createSteadyRun} from './support/runs';
import {MODEL_TEXT, startTestServer} from './support/testServer';

describe('request', () => {
  test('follows the chat-completions protocol', async () => {
    const {model} = await startTestServer();
    const writer = createModelWriter({
      baseUrl: `${model.url}/v1/`,
      model: 'coach',
      apiKey: 'test-key',
    });

    await writer.writeSummary(
      computeRunFacts(createSteadyRun([365])),
      null,
      new AbortController().signal,
    );

    const [request] = model.requests;
    expect(request.url).toBe('/v1/chat/completions');
    expect(request.headers.authorization).toBe('Bearer test-key');
    expect(JSON.parse(request.body)).toMatchObject({
      model: 'coach',
      max_tokens: 300,
      reasoning_effort: 'none',
      messages: [{role: 'system'}, {role: 'user'}],
    });
  });

  test('instructs the model to give no medical advice', async () => {
    const server = await startTestServer();

    await server.postSummary();

    expect(server.prompts[0]).toContain('no medical');
  });
});

describe('response', () => {
  test.each([
    ['plain content', ' An even run.\n'],
    ['content after reasoning', '<think>Is it\n9:59?</think>\nAn even run.'],
    ['content after a lone closing tag', 'Is it 9:59?</think>An even run.'],
  ])('returns %s', async (_name, content) => {
    const server = await startTestServer({
      modelResponses: [createCompletion(content)],
    });

    const response = await server.postSummary();

    expect(await response.json()).toEqual({text: 'An even run.'});
  });

  test.each([
    [502, 'empty content', createCompletion(' ')],
    [502, 'null content', createCompletion(null)],
    [502, 'only reasoning', createCompletion('<think>The runner')],
    [502, 'truncated content', createCompletion('An even', 'length')],
    [502, 'no choices', {status: 200, body: {choices: []}}],
    [502, 'status 404', {status: 404, body: {}}],
    [502, 'status 500', {status: 500, body: {}}],
    [503, 'status 429', {status: 429, body: {}}],
    [
      503,
      'status 503',
      {status: 503, body: {error: {message: 'Loading model'}}},
    ],
  ])(
    'returns %i when the model returns %s',
    async (status, _name, modelResponse) => {
      const server = await startTestServer({modelResponses: [modelResponse]});

      expect((await server.postSummary()).status).toBe(status);
    },
  );

  test('returns 503 and logs the cause when the model is unreachable', async () => {
    const server = await startTestServer();
    await server.model.close();

    expect((await server.postSummary()).status).toBe(503);
    expect(server.logLines[0]).toContain('The language model is unreachable');
  });
});

describe('quoted paces', () => {
  const unsupportedCompletion = createCompletion('You averaged 5:12/km.');

  test('accepts a pace from the facts without a retry', async () => {
    const text = 'You averaged 6:05/km.';
    const server = await startTestServer({
      modelResponses: [createCompletion(text)],
    });

    expect(await (await server.postSummary()).json()).toEqual({text});
    expect(server.prompts).toHaveLength(1);
  });

  test('retries an unsupported pace, naming it in the prompt', async () => {
    const server = await startTestServer({
      modelResponses: [unsupportedCompletion],
    });

    expect(await (await server.postSummary()).json()).toEqual({
      text: MODEL_TEXT,
    });
    expect(server.prompts[1]).toContain('not among the facts: 5:12/km');
  });

  test('returns 502 after a second unsupported pace', async () => {
    const server = await startTestServer({
      modelResponses: [unsupportedCompletion, unsupportedCompletion],
    });

    expect((await server.postSummary()).status).toBe(502);
    expect(server.prompts).toHaveLength(2);
  });
});
