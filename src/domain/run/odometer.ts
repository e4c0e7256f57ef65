import type {LocationPoint} from '../location';
import {calculateDistanceM, calculateIntervalSec} from './geometry';
import type {RunState, RunUpdate} from './runState';
import {patchRun} from './runUpdate';
import {appendSample, type Sample} from './sampleWindow';

// Sideways GPS error lengthens short steps, and long steps cut corners. The
// error grows with a step's duration, so walking needs longer steps.
const MIN_RUNNING_STEP_M = 5;
const MIN_WALKING_STEP_M = 8;
const MAX_WALKING_SPEED_MPS = 2;
/** A step is divided at a corner that makes the path this much longer. */
const MIN_CORNER_DETOUR_M = 1;

/** Keeps floating-point error from leaving a total just short of a boundary. */
function roundToCentimeters(distanceM: number): number {
  return Math.round(distanceM * 100) / 100;
}

/** Returns the start of the step in progress, or its sharpest corner. */
function findStepStart(
  {stepStart, samples, distanceM}: RunState,
  point: LocationPoint,
): Sample {
  if (!stepStart) {
    return {...point, distanceM};
  }
  const innerSamples = samples.filter(
    sample => sample.timestampMs > stepStart.timestampMs,
  );
  const straightM = calculateDistanceM(stepStart, point);
  const detoursM = innerSamples.map(
    sample =>
      calculateDistanceM(stepStart, sample) +
      calculateDistanceM(sample, point) -
      straightM,
  );
  const cornerIndex = detoursM.indexOf(
    Math.max(MIN_CORNER_DETOUR_M, ...detoursM),
  );
  return innerSamples[cornerIndex] ?? stepStart;
}

/** Appends `point` as a sample. Its distance includes the step in progress. */
export function measureDistance(
  update: RunUpdate,
  point: LocationPoint,
): RunUpdate {
  const {run} = update;
  const stepStart = findStepStart(run, point);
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
