import {METERS_PER_UNIT} from '../units';
import {STANDSTILL_SPEED_MPS} from './motion';
import {getPaceBand, type PaceBand} from './paceBand';
import type {RunState} from './runState';
import {interpolateDistanceM} from './sampleWindow';

const RECENT_SPAN_MS = 5000;
const STOPPING_SPAN_MS = 2000;

function calculateSpanSpeedMps(
  {samples}: RunState,
  endMs: number,
  durationMs: number,
): number {
  const distanceM =
    interpolateDistanceM(samples, endMs) -
    interpolateDistanceM(samples, endMs - durationMs);
  return distanceM / (durationMs / 1000);
}

/** True when the seconds before `endMs` show that `band` still describes the runner. */
export function isBandCurrent(
  run: RunState,
  band: PaceBand,
  targetPaceSec: number,
  endMs: number,
): boolean {
  if (
    calculateSpanSpeedMps(run, endMs, STOPPING_SPAN_MS) < STANDSTILL_SPEED_MPS
  ) {
    return false;
  }
  const {unit, toleranceSec} = run.workout;
  const [lastBand, previousBand] = [endMs, endMs - RECENT_SPAN_MS].map(
    spanEndMs =>
      getPaceBand(
        METERS_PER_UNIT[unit] /
          calculateSpanSpeedMps(run, spanEndMs, RECENT_SPAN_MS),
        targetPaceSec,
        toleranceSec,
      ),
  );
  return band === (lastBand === previousBand ? lastBand : 'inRange');
}
