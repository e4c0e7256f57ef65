import type {LocationPoint} from '../location';
import {confirmProgress} from './confirmation';
import {patchSignal} from './gpsSignal';
import {recordMovement} from './movement';
import {applySpeedFilter, isUsablePoint, MAX_ACCURACY_M} from './pointFilter';
import type {RunUpdate} from './runState';
import {patchRun} from './runUpdate';
import {
  detectStandstill,
  expireStandstill,
  recordStandstill,
} from './standstill';

/** Forgets the previous position, so that the jump to `point` adds no distance. */
function startNewPath(
  update: RunUpdate,
  {latitude, longitude, timestampMs}: LocationPoint,
): RunUpdate {
  const current = expireStandstill(update, timestampMs);
  const closed = current.run.standstillPosition
    ? patchRun(current, {standstillPosition: {latitude, longitude}})
    : confirmProgress(current, timestampMs);
  return patchRun(closed, {samples: [], stepStart: null});
}

function recordAcceptedPoint(
  update: RunUpdate,
  point: LocationPoint,
): RunUpdate {
  const {timestampMs} = point;
  const current = expireStandstill(
    patchSignal(update, {lastAcceptedMs: timestampMs}),
    timestampMs,
  );
  const {standstillPosition} = current.run;
  return standstillPosition
    ? recordStandstill(current, standstillPosition, point)
    : detectStandstill(recordMovement(current, point));
}

/** Filters `point`, whose timestamp is on the run clock, and records the result. */
export function trackLocation(
  update: RunUpdate,
  point: LocationPoint,
): RunUpdate {
  const {run} = update;
  if (!isUsablePoint(point, run.resumedAtMs)) {
    return point.accuracyM > MAX_ACCURACY_M
      ? patchSignal(update, {lastInaccurateMs: run.nowMs})
      : update;
  }
  const {acceptedPoints, isNewPath, outliers} = applySpeedFilter(
    point,
    run.samples.at(-1),
    run.outliers,
  );
  const [firstPoint] = acceptedPoints;
  const filtered = patchRun(update, {outliers});
  return acceptedPoints.reduce(
    recordAcceptedPoint,
    isNewPath && firstPoint ? startNewPath(filtered, firstPoint) : filtered,
  );
}
