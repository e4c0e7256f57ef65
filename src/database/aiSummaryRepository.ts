import type {SummaryFailureReason} from '../services/summaryClient';
import type {Database} from './database';
import {buildInsert} from './statements';

export interface AiSummary {
  activityId: string;
  status: 'pending' | 'ready' | 'failed';
  /** Empty unless `status` is 'ready'. */
  text: string;
  /** Null unless `status` is 'failed'. */
  failureReason: SummaryFailureReason | null;
  createdAtMs: number;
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

export function writeAiSummary(
  database: Database,
  summary: AiSummary,
): Promise<void> {
  return database.executeBatch([
    buildInsert('aiSummaries', summary, 'REPLACE'),
  ]);
}

/**
 * Marks the requests that ended with the previous process as failed. It reads
 * first, so an ordinary launch writes nothing and works on a full disk.
 */
export async function failPendingAiSummaries(
  database: Database,
): Promise<void> {
  const pendingSummaries = await database.query<AiSummary>(
    "SELECT * FROM aiSummaries WHERE status = 'pending'",
  );
  for (const summary of pendingSummaries) {
    await writeAiSummary(database, {
      ...summary,
      status: 'failed',
      failureReason: 'timeout',
    });
  }
}
