import {type AiSummary, writeAiSummary} from '../database/aiSummaryRepository';
import type {ActivityReport} from '../domain/activity';
import {createSummaryRequest} from '../domain/summaryRequest';
import {SummaryError} from '../services/summaryClient';
import type {Dependencies} from './dependencies';
import {requirePremium} from './premiumThunks';
import {queries} from './queries';
import type {AppThunk} from './store';

type Outcome = Pick<AiSummary, 'status' | 'text' | 'failureReason'>;

async function fetchOutcome(
  {activity, splits, segmentResults}: ActivityReport,
  {billing, summaryClient}: Dependencies,
): Promise<Outcome> {
  try {
    const receipt = await billing.getReceipt();
    if (receipt === null) {
      return {status: 'failed', text: '', failureReason: 'notEntitled'};
    }
    const body = createSummaryRequest(activity, splits, segmentResults);
    const text = await summaryClient.requestSummary(body, receipt);
    return {status: 'ready', text, failureReason: null};
  } catch (error) {
    // Any other error means that the store could not supply the receipt.
    const failureReason =
      error instanceof SummaryError ? error.reason : 'offline';
    return {status: 'failed', text: '', failureReason};
  }
}

/** Stores 'pending', then 'ready' or 'failed'. Rejects without premium or on a failed write. */
export function requestAiSummary(report: ActivityReport): AppThunk {
  return async (dispatch, _, dependencies) => {
    const {database, clock} = dependencies;

    async function storeOutcome(outcome: Outcome): Promise<void> {
      await writeAiSummary(database, {
        ...outcome,
        activityId: report.activity.id,
        createdAtMs: clock.getWallMs(),
      });
      dispatch(queries.util.invalidateTags(['AiSummaries']));
    }

    await dispatch(requirePremium());
    await storeOutcome({status: 'pending', text: '', failureReason: null});
    await storeOutcome(await fetchOutcome(report, dependencies));
  };
}
