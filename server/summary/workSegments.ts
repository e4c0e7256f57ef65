import type {SegmentResult} from '../../src/domain/activity';
import {isReportablePace} from '../../src/domain/format';
import {sumDistanceM, type Lap} from './pacing';

/** A shorter segment was skipped, and its pace is GPS noise. */
const MIN_SEGMENT_SEC = 5;

export interface TargetComparison {
  paceSec: number;
  /** Absolute difference between the segment's pace and `paceSec`. */
  deviationSec: number;
  outcome: 'on target' | 'too fast' | 'too slow';
  inRangePct: number;
}

/** `index` counts work segments, as in the announcement "Work 2 of 6". */
export interface WorkSegment extends Lap {
  sec: number;
  target: TargetComparison | null;
}

function compareWithTarget(
  {avgPaceSec, targetPaceSec, inRangePct}: SegmentResult,
  toleranceSec: number,
): TargetComparison | null {
  if (targetPaceSec === null) {
    return null;
  }
  const deviationSec = Math.abs(avgPaceSec - targetPaceSec);
  const direction = avgPaceSec < targetPaceSec ? 'too fast' : 'too slow';
  return {
    paceSec: targetPaceSec,
    deviationSec,
    outcome: deviationSec <= toleranceSec ? 'on target' : direction,
    inRangePct,
  };
}

/** Omits the work segments that have no meaningful pace. */
export function analyzeWorkSegments(
  workResults: SegmentResult[],
  toleranceSec: number,
): WorkSegment[] {
  return workResults
    .map((result, index) => ({
      index: index + 1,
      distanceM: result.distanceM,
      sec: result.sec,
      paceSec: result.avgPaceSec,
      target: compareWithTarget(result, toleranceSec),
    }))
    .filter(
      ({sec, distanceM, paceSec}) =>
        sec >= MIN_SEGMENT_SEC && distanceM > 0 && isReportablePace(paceSec),
    );
}

export function countOutcome(
  segments: WorkSegment[],
  outcome: TargetComparison['outcome'],
): number {
  return segments.filter(segment => segment.target?.outcome === outcome).length;
}

/**
 * Groups `segments` by target and returns the group with the most distance.
 * Paces are comparable only within a group.
 */
export function selectMainSet(segments: WorkSegment[]): WorkSegment[] {
  const targetPaces = new Set(segments.map(({target}) => target?.paceSec));
  const [mainSet = []] = [...targetPaces]
    .map(paceSec => segments.filter(({target}) => target?.paceSec === paceSec))
    .sort((left, right) => sumDistanceM(right) - sumDistanceM(left));
  return mainSet;
}
