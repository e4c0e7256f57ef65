import type {LocationPoint} from '../location';
import {calculateDistanceM, calculateIntervalSec} from './geometry';
import type {RunUpdate} from './runState';
import {patchRun} from './runUpdate';
import {appendSample} from './sampleWindow';

// Sideways GPS error lengthens short steps, and long steps cut corners. The
// error grows with a step's duration, so walking needs longer steps.
const MIN_RUNNING_STEP_M = 5;
const MIN_WALKING_STEP_M = 10;
const MAX_WALKING_SPEED_MPS = 2;

/** Keeps floating-point error from leaving a total just short of a boundary. */
function roundToCentimeters(distanceM: number): number {
  return Math.round(distanceM * 100) / 100;
}

/** Appends `point` as a sample. Its distance includes the step in progress. */
export function measureDistance(
  update: RunUpdate,
  point: LocationPoint,
): RunUpdate {
  const {run} = update;
  const stepStart = run.stepStart ?? {...point, distanceM: run.distanceM};
  const stepM = calculateDistanceM(stepStart, point);
  const stepEnd = {
    ...point,
    distanceM: Math.max(run.distanceM, stepStart.distanceM + stepM),
  };
  const isWalking =
    stepM <= MAX_WALKING_SPEED_MPS * calculateIntervalSec(stepStart, point);
  const minStepM = isWalking ? MIN_WALKING_STEP_M : MIN_RUNNING_STEP_M;
  const distanceM = roundToCentimeters(stepEnd.distanceM);
  return patchRun(update, {
    distanceM,
    stepStart: stepM >= minStepM ? stepEnd : stepStart,
    samples: appendSample(run.samples, {...point, distanceM}),
  });
}
