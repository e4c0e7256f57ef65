import {z} from 'zod';
import {HttpError} from '../httpError';
import type {SummaryWriter} from './generateSummary';
import {createPrompt} from './prompt';

const MAX_TOKEN_COUNT = 300;
const TEMPERATURE = 0.3;
/** llama.cpp returns 503 while it loads a model. */
const BUSY_STATUSES = [429, 503];
/** The opening tag is absent when the model's chat template supplies it. */
const REASONING_PATTERN = /^.*<\/think>|<think>.*$/gs;

const choiceSchema = z.object({
  message: z.object({content: z.string().nullish()}),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({choices: z.tuple([choiceSchema])});

export interface ModelOptions {
  /** The URL that precedes "/chat/completions"; it usually ends in "/v1". */
  baseUrl: string;
  model: string;
  apiKey?: string;
}

async function readCompletionText(response: Response): Promise<string> {
  const body: unknown = await response.json().catch(() => null);
  if (!response.ok) {
    throw new HttpError(
      BUSY_STATUSES.includes(response.status) ? 503 : 502,
      `The language model returned status ${response.status}`,
    );
  }
  const completion = completionSchema.safeParse(body);
  if (!completion.success) {
    throw new HttpError(502, 'The language model returned no chat completion');
  }
  const [choice] = completion.data.choices;
  if (choice.finish_reason === 'length') {
    throw new HttpError(502, 'The language model returned truncated content');
  }
  const text = choice.message.content?.replace(REASONING_PATTERN, '').trim();
  if (!text) {
    throw new HttpError(502, 'The language model returned empty content');
  }
  return text;
}

/** Calls a self-hosted server that implements the chat-completions protocol. */
export function createModelWriter({
  baseUrl,
  model,
  apiKey,
}: ModelOptions): SummaryWriter {
  const url = `${baseUrl.replace(/\/$/, '')}/chat/completions`;
  const headers = new Headers({'Content-Type': 'application/json'});
  if (apiKey !== undefined) {
    headers.set('Authorization', `Bearer ${apiKey}`);
  }

  return {
    async writeSummary(facts, rejected, signal) {
      const body = JSON.stringify({
        model,
        messages: createPrompt(facts, rejected),
        max_tokens: MAX_TOKEN_COUNT,
        temperature: TEMPERATURE,
        reasoning_effort: 'none',
      });
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal,
      }).catch(() => {
        throw new HttpError(503, 'The language model is unreachable');
      });
      return readCompletionText(response);
    },
  };
}
