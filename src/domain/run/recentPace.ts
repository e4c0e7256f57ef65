import {METERS_PER_UNIT} from '../units';
import {STANDSTILL_SPEED_MPS} from './motion';
import {getPaceBand, type PaceBand} from './paceBand';
import type {RunState} from './runState';
import {interpolateDistanceM} from './sampleWindow';

/** The last 2 s, each of the last two 5 s spans, and the last 15 s. */
const RECENT_SPANS = [
  {ageMs: 0, durationMs: 2000},
  {ageMs: 0, durationMs: 5000},
  {ageMs: 5000, durationMs: 5000},
  {ageMs: 0, durationMs: 15_000},
];
/** A runner under this fraction of the 30 s speed is stopping. */
const STOPPING_SPEED_FRACTION = 0.5;
/** A longer interval between points can hide a stop or a correction. */
const MAX_POINT_INTERVAL_MS = 10_000;
const LONG_INTERVAL_HOLD_MS = 5000;

/** The current pace at one sample, compared with the target. */
export interface PaceReading {
  timestampMs: number;
  paceSec: number;
  targetPaceSec: number;
  band: PaceBand;
}

function measureRecentSpeedsMps(
  {samples, paceWindowStartMs}: RunState,
  timestampMs: number,
): number[] {
  return RECENT_SPANS.flatMap(({ageMs, durationMs}) => {
    const endMs = timestampMs - ageMs;
    const startMs = endMs - durationMs;
    const distanceM =
      interpolateDistanceM(samples, endMs) -
      interpolateDistanceM(samples, startMs);
    return startMs < paceWindowStartMs ? [] : [distanceM / (durationMs / 1000)];
  });
}

function isAfterLongInterval(
  {samples}: RunState,
  timestampMs: number,
): boolean {
  return samples.some(
    (sample, index) =>
      timestampMs - sample.timestampMs < LONG_INTERVAL_HOLD_MS &&
      sample.timestampMs - (samples[index - 1] ?? sample).timestampMs >
        MAX_POINT_INTERVAL_MS,
  );
}

/**
 * A 30 s average lags behind the runner. An off-pace `reading` is current when
 * every recent span agrees with it, and an in-range one unless every recent
 * span is off pace in one direction. Neither is current during a stop.
 */
export function isReadingCurrent(run: RunState, reading: PaceReading): boolean {
  const {unit, toleranceSec} = run.workout;
  const unitM = METERS_PER_UNIT[unit];
  const speedsMps = measureRecentSpeedsMps(run, reading.timestampMs);
  const stoppingSpeedMps = Math.max(
    STANDSTILL_SPEED_MPS,
    (STOPPING_SPEED_FRACTION * unitM) / reading.paceSec,
  );
  if (
    isAfterLongInterval(run, reading.timestampMs) ||
    speedsMps.some(speedMps => speedMps < stoppingSpeedMps)
  ) {
    return false;
  }
  const bands = speedsMps.map(speedMps =>
    getPaceBand(unitM / speedMps, reading.targetPaceSec, toleranceSec),
  );
  const recentBand = bands.every(band => band === bands[0])
    ? bands[0]
    : 'inRange';
  return recentBand === reading.band;
}
