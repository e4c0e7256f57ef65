import {calculatePaceSec, type Unit} from '../units';
import type {Progress, RunState} from './runState';
import {interpolateTimestampMs} from './sampleWindow';
import {readStopwatchMs} from './stopwatch';

export const ZERO_PROGRESS: Progress = {
  timestampMs: 0,
  distanceM: 0,
  movingMs: 0,
  trackedMs: 0,
};

/** Returns the times at `timestampMs`, with the latest distance. */
export function getProgress(run: RunState, timestampMs = run.nowMs): Progress {
  return {
    timestampMs,
    distanceM: run.distanceM,
    movingMs: readStopwatchMs(run.movingTime, timestampMs),
    trackedMs: readStopwatchMs(run.trackedTime, timestampMs),
  };
}

/** Returns the interpolated progress at `distanceM`, or null before it. */
export function findCrossing(
  run: RunState,
  distanceM: number,
): Progress | null {
  const timestampMs =
    run.distanceM < distanceM
      ? null
      : interpolateTimestampMs(run.samples, distanceM);
  return timestampMs === null
    ? null
    : {...getProgress(run, timestampMs), distanceM};
}

/** Rounds both ends, so that consecutive spans add up to the rounded total. */
export function calculateSpanSec(start: Progress, end: Progress): number {
  return Math.round(end.movingMs / 1000) - Math.round(start.movingMs / 1000);
}

/** Returns the unrounded pace, or 0 when the span has no distance. */
export function calculateSpanPaceSec(
  start: Progress,
  end: Progress,
  unit: Unit,
): number {
  return calculatePaceSec(
    (end.trackedMs - start.trackedMs) / 1000,
    end.distanceM - start.distanceM,
    unit,
  );
}
