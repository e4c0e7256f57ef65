import {createWorkResultCue} from '../cues/cueSentences';
import {isReportablePace} from '../format';
import {calculateInRangePct} from './paceBand';
import {calculateSpanPaceSec, calculateSpanSec} from './progress';
import type {EndedSegment, RunUpdate} from './runState';
import {addCue, patchRun} from './runUpdate';
import {interpolateDistanceM} from './sampleWindow';

/** Moves `endedSegment`, the oldest one, to the results. */
function recordResult(
  update: RunUpdate,
  endedSegment: EndedSegment,
  endDistanceM: number,
): RunUpdate {
  const {
    segmentResults,
    endedSegments,
    lastSegmentEnd: start,
    workout,
  } = update.run;
  const end = {
    ...endedSegment.end,
    distanceM: Math.max(start.distanceM, endDistanceM),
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
  const {samples, endedSegments} = update.run;
  return endedSegments
    .filter(({end}) => end.timestampMs <= untilMs)
    .reduce((current, endedSegment) => {
      const {segment, end} = endedSegment;
      const endDistanceM =
        segment.measure === 'time' && samples.length > 0
          ? interpolateDistanceM(samples, end.timestampMs)
          : end.distanceM;
      const recorded = recordResult(current, endedSegment, endDistanceM);
      return isAnnounced ? announceLastResult(recorded) : recorded;
    }, update);
}
