import type {MockResponse} from './loopbackServer';

export function createCompletion(
  content: string | null,
  finishReason = 'stop',
): MockResponse {
  const choice = {
    index: 0,
    message: {role: 'assistant', content},
    finish_reason: finishReason,
  };
  return {status: 200, body: {object: 'chat.completion', choices: [choice]}};
}
