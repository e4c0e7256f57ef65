import {describeFacts} from './describeFacts';
import type {RejectedSummary} from './generateSummary';
import type {RunFacts} from './runFacts';

const INSTRUCTIONS = [
  'You are a friendly, direct running coach. The user gives you facts about one run.',
  'Write three or four short sentences to the runner: what went well, what to improve, and one suggestion for the next run.',
  'If the facts give a pace to try next, that is the suggestion.',
  'Use only the facts. Copy each pace and time exactly as written, with its unit. Never calculate, round, convert or invent one.',
  'Give no medical, injury or nutrition advice.',
  'Reply with one paragraph of plain English, without headings, lists, Markdown or emoji.',
].join('\n');

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export function createPrompt(
  facts: RunFacts,
  rejected: RejectedSummary | null,
): ChatMessage[] {
  const messages: ChatMessage[] = [
    {role: 'system', content: INSTRUCTIONS},
    {role: 'user', content: describeFacts(facts)},
  ];
  if (rejected !== null) {
    messages.push(
      {role: 'assistant', content: rejected.text},
      {
        role: 'user',
        content: `These values are not among the facts: ${rejected.unsupportedTimes.join(', ')}. Reply with only the corrected summary, and copy every pace and time from the facts.`,
      },
    );
  }
  return messages;
}
