import {isReportablePace} from '../format';
import type {Segment} from '../plans/plan';
import {
  getCurrentPace,
  getTargetPaceSec,
  MIN_STABLE_WINDOW_MS,
} from './currentPace';
import {getGpsStatus, type GpsStatus, hasGpsTimedOut} from './gpsSignal';
import {getPaceBand, type PaceBand} from './paceBand';
import {
  calculateSpanPaceSec,
  calculateSpanSec,
  getProgress,
  ZERO_PROGRESS,
} from './progress';
import type {RunState, RunStatus} from './runState';
import {getRemainingAmount} from './segments';

export type {GpsStatus};

const MIN_PACE_DISTANCE_M = 50;

export interface SegmentView {
  current: Segment;
  next: Segment | null;
  /** The count of work segments started, so 0 during a warm-up. */
  workNumber: number;
  workCount: number;
  /** Seconds or meters, by the measure of `current`. */
  remainingAmount: number;
  completedFraction: number;
}

/** Times and paces are whole seconds. A pace is null where "--:--" is shown. */
export interface RunView {
  status: RunStatus;
  gpsStatus: GpsStatus;
  movingSec: number;
  distanceM: number;
  currentPaceSec: number | null;
  avgPaceSec: number | null;
  targetPaceSec: number | null;
  paceBand: PaceBand | null;
  goal: {remainingM: number; completedFraction: number} | null;
  segment: SegmentView | null;
}

function getVisiblePaceSec(run: RunState): number | null {
  const pace = getCurrentPace(run);
  return pace && pace.windowMs >= MIN_STABLE_WINDOW_MS && !hasGpsTimedOut(run)
    ? Math.round(pace.paceSec)
    : null;
}

/** Ends at the latest point: during a GPS gap, time is ahead of distance. */
function getMeasuredAveragePaceSec(run: RunState): number {
  const progress = getProgress(run, run.samples.at(-1)?.timestampMs);
  return Math.round(
    calculateSpanPaceSec(ZERO_PROGRESS, progress, run.workout.unit),
  );
}

function getGoalView({
  workout: {goalDistanceM},
  distanceM,
}: RunState): RunView['goal'] {
  return goalDistanceM === null
    ? null
    : {
        remainingM: Math.max(0, goalDistanceM - distanceM),
        completedFraction: Math.min(1, distanceM / goalDistanceM),
      };
}

function getSegmentView(run: RunState): SegmentView | null {
  if (!run.segment) {
    return null;
  }
  const {current, next, workNumber, workCount} = run.segment;
  const remainingAmount = getRemainingAmount(run, run.segment, run.nowMs);
  return {
    current,
    next,
    workNumber,
    workCount,
    remainingAmount,
    completedFraction: 1 - remainingAmount / current.amount,
  };
}

export function getRunView(run: RunState): RunView {
  const {distanceM} = run;
  const movingSec = calculateSpanSec(ZERO_PROGRESS, getProgress(run));
  const avgPaceSec = getMeasuredAveragePaceSec(run);
  const isPaceVisible = distanceM >= MIN_PACE_DISTANCE_M;
  const currentPaceSec = isPaceVisible ? getVisiblePaceSec(run) : null;
  const targetPaceSec = getTargetPaceSec(run);
  return {
    status: run.status,
    gpsStatus: getGpsStatus(run),
    movingSec,
    distanceM,
    currentPaceSec,
    avgPaceSec:
      isPaceVisible && isReportablePace(avgPaceSec) ? avgPaceSec : null,
    targetPaceSec,
    paceBand:
      currentPaceSec === null || targetPaceSec === null
        ? null
        : getPaceBand(currentPaceSec, targetPaceSec, run.workout.toleranceSec),
    goal: getGoalView(run),
    segment: getSegmentView(run),
  };
}
