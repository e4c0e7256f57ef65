import {
  createFailedOutcome,
  type SummaryOutcome,
  writePendingSummary,
  writeSummaryOutcome,
} from '../database/aiSummaryRepository';
import type {ActivityReport} from '../domain/activity';
import {createSummaryRequest} from '../domain/summaryRequest';
import {
  SummaryError,
  type SummaryFailureReason,
} from '../services/summaryClient';
import type {Dependencies} from './dependencies';
import {requirePremium} from './premiumThunks';
import {queries} from './queries';
import type {AppThunk} from './store';
import {applyTimeout, TimeoutError} from './timeout';

const RECEIPT_TIMEOUT_MS = 15_000;

function getFailureReason(error: unknown): SummaryFailureReason {
  if (error instanceof SummaryError) {
    return error.reason;
  }
  // Any other error means that the store did not supply the receipt.
  return error instanceof TimeoutError ? 'timeout' : 'offline';
}

async function fetchOutcome(
  {activity, splits, segmentResults}: ActivityReport,
  {billing, clock, summaryClient}: Dependencies,
): Promise<SummaryOutcome> {
  try {
    const receipt = await applyTimeout(
      billing.getReceipt(),
      clock,
      RECEIPT_TIMEOUT_MS,
    );
    if (receipt === null) {
      return createFailedOutcome('notEntitled');
    }
    const body = createSummaryRequest(activity, splits, segmentResults);
    const text = await summaryClient.requestSummary(body, receipt);
    return {status: 'ready', text, failureReason: null};
  } catch (error) {
    return createFailedOutcome(getFailureReason(error));
  }
}

/** Stores 'pending', then 'ready' or 'failed'. Rejects without premium or on a failed write. */
export function requestAiSummary(report: ActivityReport): AppThunk {
  return async (dispatch, _, dependencies) => {
    const {database, clock, activeSummaryRequests} = dependencies;
    const activityId = report.activity.id;
    await dispatch(requirePremium());
    if (activeSummaryRequests.has(activityId)) {
      return;
    }
    activeSummaryRequests.add(activityId);
    try {
      await writePendingSummary(database, activityId, clock.getWallMs());
      dispatch(queries.util.invalidateTags(['AiSummaries']));
      const outcome = await fetchOutcome(report, dependencies);
      await writeSummaryOutcome(database, activityId, outcome);
    } finally {
      activeSummaryRequests.delete(activityId);
      dispatch(queries.util.invalidateTags(['AiSummaries']));
    }
  };
}
