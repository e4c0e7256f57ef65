import {createWorkResultCue} from '../cues/cueSentences';
import {isReportablePace} from '../format';
import {calculateInRangePct} from './paceBand';
import {calculateSpanPaceSec, calculateSpanSec} from './progress';
import type {EndedSegment, RunState, RunUpdate} from './runState';
import {addCue, patchRun} from './runUpdate';
import {interpolateDistanceM} from './sampleWindow';

/** Interpolates for a segment that ended by time or by a skip. */
function getEndDistanceM(
  {samples, lastSegmentEnd: start}: RunState,
  {segment, end}: EndedSegment,
): number {
  const hasEndedByDistance =
    segment.measure === 'distance' &&
    end.distanceM >= start.distanceM + segment.amount;
  const distanceM =
    hasEndedByDistance || samples.length === 0
      ? end.distanceM
      : interpolateDistanceM(samples, end.timestampMs);
  return Math.max(start.distanceM, distanceM);
}

/** Moves `endedSegment`, the oldest one, to the results. */
function recordResult(
  update: RunUpdate,
  endedSegment: EndedSegment,
): RunUpdate {
  const {
    segmentResults,
    endedSegments,
    lastSegmentEnd: start,
    workout,
  } = update.run;
  const end = {
    ...endedSegment.end,
    distanceM: getEndDistanceM(update.run, endedSegment),
  };
  const result = {
    order: segmentResults.length + 1,
    kind: endedSegment.segment.kind,
    sec: calculateSpanSec(start, end),
    distanceM: end.distanceM - start.distanceM,
    avgPaceSec: Math.round(calculateSpanPaceSec(start, end, workout.unit)),
    targetPaceSec: endedSegment.segment.targetPaceSec,
    inRangePct: calculateInRangePct(endedSegment.bandTime),
  };
  return patchRun(update, {
    segmentResults: [...segmentResults, result],
    endedSegments: endedSegments.slice(1),
    lastSegmentEnd: end,
  });
}

function announceLastResult(update: RunUpdate): RunUpdate {
  const {segmentResults, workout} = update.run;
  const result = segmentResults.at(-1);
  return result?.kind === 'work' && isReportablePace(result.avgPaceSec)
    ? addCue(
        update,
        createWorkResultCue(
          result.avgPaceSec,
          result.targetPaceSec,
          workout.unit,
        ),
      )
    : update;
}

/** Records the segments that ended by `untilMs`, with interpolated distances. */
export function recordSegmentResults(
  update: RunUpdate,
  untilMs: number,
  {isAnnounced}: {isAnnounced: boolean},
): RunUpdate {
  return update.run.endedSegments
    .filter(({end}) => end.timestampMs <= untilMs)
    .reduce((current, endedSegment) => {
      const recorded = recordResult(current, endedSegment);
      return isAnnounced ? announceLastResult(recorded) : recorded;
    }, update);
}
