import type {SummaryFailureReason} from '../services/summaryClient';
import type {Database} from './database';
import {buildInsert, buildUpdate} from './statements';

export interface SummaryOutcome {
  status: 'pending' | 'ready' | 'failed';
  /** Empty unless `status` is 'ready'. */
  text: string;
  /** Null unless `status` is 'failed'. */
  failureReason: SummaryFailureReason | null;
}

export interface AiSummary extends SummaryOutcome {
  activityId: string;
  createdAtMs: number;
}

export function createFailedOutcome(
  failureReason: SummaryFailureReason,
): SummaryOutcome {
  return {status: 'failed', text: '', failureReason};
}

export async function loadAiSummary(
  database: Database,
  activityId: string,
): Promise<AiSummary | null> {
  const [summary] = await database.query<AiSummary>(
    'SELECT * FROM aiSummaries WHERE activityId = ?',
    [activityId],
  );
  return summary ?? null;
}

export function writePendingSummary(
  database: Database,
  activityId: string,
  createdAtMs: number,
): Promise<void> {
  const summary: AiSummary = {
    activityId,
    createdAtMs,
    status: 'pending',
    text: '',
    failureReason: null,
  };
  return database.executeBatch([
    buildInsert('aiSummaries', summary, 'REPLACE'),
  ]);
}

/** Has no effect if the activity was deleted during the request. */
export function writeSummaryOutcome(
  database: Database,
  activityId: string,
  outcome: SummaryOutcome,
): Promise<void> {
  return database.executeBatch([
    buildUpdate('aiSummaries', {activityId}, outcome),
  ]);
}

/** Marks the requests that ended with the previous process as failed. */
export function failPendingAiSummaries(database: Database): Promise<void> {
  return database.executeBatch([
    buildUpdate(
      'aiSummaries',
      {status: 'pending'},
      createFailedOutcome('timeout'),
    ),
  ]);
}
