import {isReportablePace} from '../format';
import {calculatePaceSec} from '../units';
import type {RunState, RunUpdate} from './runState';
import {patchRun} from './runUpdate';
import {interpolateDistanceM, PACE_WINDOW_MS} from './sampleWindow';

/** A pace over a shorter window is mostly GPS error. */
export const MIN_STABLE_WINDOW_MS = 5000;

export interface CurrentPace {
  paceSec: number;
  windowMs: number;
}

/** Returns null while the window is empty or holds almost no distance. */
export function getCurrentPace(run: RunState): CurrentPace | null {
  const latest = run.samples.at(-1);
  if (!latest || run.standstillPosition) {
    return null;
  }
  const windowMs = Math.min(
    PACE_WINDOW_MS,
    latest.timestampMs - run.paceWindowStartMs,
  );
  const distanceM =
    latest.distanceM -
    interpolateDistanceM(run.samples, latest.timestampMs - windowMs);
  const paceSec = calculatePaceSec(
    windowMs / 1000,
    distanceM,
    run.workout.unit,
  );
  return isReportablePace(paceSec) ? {paceSec, windowMs} : null;
}

export function getTargetPaceSec({workout, segment}: RunState): number | null {
  return workout.type === 'steady'
    ? workout.targetPaceSec
    : (segment?.current.targetPaceSec ?? null);
}

export function restartPaceWindow(
  update: RunUpdate,
  timestampMs: number,
): RunUpdate {
  const {paceWindowStartMs, coach} = update.run;
  return patchRun(update, {
    paceWindowStartMs: Math.max(paceWindowStartMs, timestampMs),
    coach: {...coach, streak: null},
  });
}
