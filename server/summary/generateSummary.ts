import type {SummaryRequest} from '../../src/domain/summaryRequest';
import {HttpError} from '../httpError';
import {describeFacts} from './describeFacts';
import {findUnsupportedTimes} from './quotedTimes';
import {computeRunFacts, type RunFacts} from './runFacts';

const MAX_ATTEMPT_COUNT = 2;

export interface RejectedSummary {
  text: string;
  unsupportedTimes: string[];
}

export interface SummaryWriter {
  /** `rejected` is the previous attempt, or null on the first one. */
  writeSummary(
    facts: RunFacts,
    rejected: RejectedSummary | null,
    signal: AbortSignal,
  ): Promise<string>;
}

/** Returns a summary in which every pace and time is among the run's facts. */
export async function generateSummary(
  run: SummaryRequest,
  writer: SummaryWriter,
  signal: AbortSignal,
): Promise<string> {
  const facts = computeRunFacts(run);
  const factsText = describeFacts(facts);
  let rejected: RejectedSummary | null = null;
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const text = await writer.writeSummary(facts, rejected, signal);
    const unsupportedTimes = findUnsupportedTimes(text, factsText);
    if (unsupportedTimes.length === 0) {
      return text;
    }
    rejected = {text, unsupportedTimes};
  }
  throw new HttpError(
    502,
    `The summary quoted a pace or time outside the facts in ${MAX_ATTEMPT_COUNT} attempts`,
  );
}
