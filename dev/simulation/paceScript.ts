import type {Unit} from '../../src/domain/units';

const CYCLE_SEC = 480;
const SLOW_SPAN = {startSec: 30, endSec: 75};
const FAST_SPAN = {startSec: 200, endSec: 245};
/** The size of a deviation, as a multiple of the tolerance. */
const DEVIATION_FACTOR = 4;

/** `paceSec` and `toleranceSec` are per `unit`. */
export interface RunTarget {
  unit: Unit;
  paceSec: number;
  toleranceSec: number;
}

/** Returns the target pace, except for one slow and one fast span in each cycle. */
export function getScriptedPaceSec(
  {paceSec, toleranceSec}: RunTarget,
  elapsedSec: number,
): number {
  const cycleSec = elapsedSec % CYCLE_SEC;
  const deviationRatio = 1 + (DEVIATION_FACTOR * toleranceSec) / paceSec;
  if (cycleSec >= SLOW_SPAN.startSec && cycleSec < SLOW_SPAN.endSec) {
    return paceSec * deviationRatio;
  }
  if (cycleSec >= FAST_SPAN.startSec && cycleSec < FAST_SPAN.endSec) {
    return paceSec / deviationRatio;
  }
  return paceSec;
}
