import type {ActivityReport} from './activity';
import {isReportablePace} from './format';
import type {TrackPoint} from './location';
import type {PlanType} from './plans/plan';
import {calculatePaceSec, type Unit} from './units';

/** Longer buckets smooth a steady run. Short repeats need shorter ones. */
const MAX_BUCKET_COUNTS: Record<PlanType, number> = {steady: 40, interval: 150};
/** Over a shorter span, GPS error dominates the pace. */
const MIN_BUCKET_SEC = 20;

export type TrackSample = Pick<TrackPoint, 'movingSec' | 'distanceM'>;

export interface PaceSample {
  distanceM: number;
  paceSec: number;
}

/** Returns the moving time that one vertex of the pace chart covers. */
export function getBucketSec(movingSec: number, type: PlanType): number {
  return Math.max(MIN_BUCKET_SEC, movingSec / MAX_BUCKET_COUNTS[type]);
}

/** Returns the pace between consecutive samples, at each span's midpoint. */
export function calculatePaceSeries(
  samples: TrackSample[],
  unit: Unit,
): PaceSample[] {
  return samples.flatMap((end, index) => {
    const start = samples[index - 1];
    if (!start || end.movingSec - start.movingSec < MIN_BUCKET_SEC / 2) {
      return [];
    }
    const paceSec = calculatePaceSec(
      end.movingSec - start.movingSec,
      end.distanceM - start.distanceM,
      unit,
    );
    const distanceM = (start.distanceM + end.distanceM) / 2;
    return isReportablePace(paceSec) ? [{distanceM, paceSec}] : [];
  });
}

export interface TargetSpan {
  startM: number;
  endM: number;
  targetPaceSec: number;
}

/** Returns the stretches of the run that had a target pace. */
export function getTargetSpans({
  activity,
  segmentResults,
}: ActivityReport): TargetSpan[] {
  const spans: TargetSpan[] = [];
  let startM = 0;
  for (const {distanceM, targetPaceSec} of activity.type === 'steady'
    ? [activity]
    : segmentResults) {
    if (targetPaceSec !== null) {
      spans.push({startM, endM: startM + distanceM, targetPaceSec});
    }
    startM += distanceM;
  }
  return spans;
}
