import type {RunTotals} from '../activity';
import {METERS_PER_UNIT} from '../units';
import {calculateInRangePct} from './paceBand';
import {
  calculateSpanPaceSec,
  calculateSpanSec,
  getProgress,
  ZERO_PROGRESS,
} from './progress';
import type {RunState} from './runState';

const MIN_RUN_DISTANCE_M = 100;
const MIN_RUN_SEC = 60;

export function getRunTotals(run: RunState): RunTotals {
  const {unit} = run.workout;
  const progress = getProgress(run);
  const avgPaceSec = Math.round(
    calculateSpanPaceSec(ZERO_PROGRESS, progress, unit),
  );
  const fullSplitPacesSec = run.splits
    .filter(split => split.distanceM >= METERS_PER_UNIT[unit])
    .map(split => split.paceSec);
  return {
    movingSec: calculateSpanSec(ZERO_PROGRESS, progress),
    distanceM: run.distanceM,
    avgPaceSec,
    bestPaceSec:
      fullSplitPacesSec.length > 0
        ? Math.min(...fullSplitPacesSec)
        : avgPaceSec,
    offPaceCues: run.coach.offPaceCues,
    inRangePct: calculateInRangePct(run.bandTime),
  };
}

/** A short run is offered for discarding by default. */
export function isShortRun({
  distanceM,
  movingSec,
}: Pick<RunTotals, 'distanceM' | 'movingSec'>): boolean {
  return distanceM < MIN_RUN_DISTANCE_M || movingSec < MIN_RUN_SEC;
}
