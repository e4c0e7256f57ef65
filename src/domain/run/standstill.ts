import {createFixedCue} from '../cues/cueSentences';
import type {Coordinates, LocationPoint} from '../location';
import {confirmProgress} from './confirmation';
import {calculateDistanceM} from './geometry';
import {GPS_TIMEOUT_MS} from './gpsSignal';
import {
  findDeparture,
  findStop,
  hasLeftStandstill,
  isStanding,
  STANDSTILL_DURATION_MS,
} from './motion';
import {recordMovement} from './movement';
import type {RunState, RunUpdate} from './runState';
import {addCue, patchRun} from './runUpdate';
import {appendSample, type Sample} from './sampleWindow';
import {getRemainingAmount, isInTimedRecovery} from './segments';
import {startStopwatch, stopStopwatch} from './stopwatch';

function startAutoPause(update: RunUpdate, timestampMs: number): RunUpdate {
  const {movingTime, trackedTime} = update.run;
  const paused = patchRun(update, {
    status: 'autoPaused',
    movingTime: stopStopwatch(movingTime, timestampMs),
    trackedTime: stopStopwatch(trackedTime, timestampMs),
  });
  return addCue(paused, createFixedCue('autoPause'));
}

function endAutoPause(update: RunUpdate, timestampMs: number): RunUpdate {
  const resumed = patchRun(update, {
    status: 'running',
    movingTime: startStopwatch(update.run.movingTime, timestampMs),
  });
  return addCue(resumed, createFixedCue('autoResume'));
}

/** Removes the drift since the stop and, outside a timed recovery, its time. */
function startStandstill(update: RunUpdate, latest: Sample): RunUpdate {
  const {samples, confirmedUntilMs} = update.run;
  const {latitude, longitude, distanceM} =
    samples.find(sample => sample.timestampMs >= confirmedUntilMs) ?? latest;
  const standing = patchRun(update, {
    standstillPosition: {latitude, longitude},
    distanceM,
    samples: samples
      .filter(sample => sample.timestampMs > confirmedUntilMs)
      .map(sample => ({...sample, distanceM})),
  });
  return isInTimedRecovery(update.run)
    ? standing
    : startAutoPause(standing, confirmedUntilMs);
}

/** Records the samples since `departure` again, this time as movement. */
function endStandstill(update: RunUpdate, departure: Sample): RunUpdate {
  const {samples, status} = update.run;
  const cleared = patchRun(update, {
    standstillPosition: null,
    samples: [],
    stepStart: null,
  });
  const resumed =
    status === 'autoPaused'
      ? endAutoPause(cleared, departure.timestampMs)
      : cleared;
  return detectStandstill(
    samples.slice(samples.indexOf(departure)).reduce(recordMovement, resumed),
  );
}

/** Confirms progress up to the last movement, and pauses if that is long ago. */
export function detectStandstill(update: RunUpdate): RunUpdate {
  const {samples} = update.run;
  const [previous, latest] = samples.slice(-2);
  if (!previous || !latest) {
    return update;
  }
  const stop = findStop(samples, latest);
  const confirmed = confirmProgress(update, stop.timestampMs);
  const stationaryMs = latest.timestampMs - confirmed.run.confirmedUntilMs;
  return stationaryMs >= STANDSTILL_DURATION_MS &&
    isStanding(stop, previous, latest)
    ? startStandstill(confirmed, latest)
    : confirmed;
}

/**
 * A runner who was auto-paused before a GPS gap left at an unknown time in it.
 * After such a gap, returns only the departure, timed by the run's average
 * speed. Otherwise returns the run's samples.
 */
function estimateGapDeparture(run: RunState, point: LocationPoint): Sample[] {
  const {samples, status, distanceM, trackedTime} = run;
  const previous = samples.at(-1);
  if (!previous || status !== 'autoPaused' || distanceM === 0) {
    return samples;
  }
  const gapMs = point.timestampMs - previous.timestampMs;
  const travelMs = Math.round(
    (calculateDistanceM(previous, point) * trackedTime.accumulatedMs) /
      distanceM,
  );
  return gapMs >= GPS_TIMEOUT_MS && travelMs > 0 && travelMs < gapMs
    ? [{...previous, timestampMs: point.timestampMs - travelMs}]
    : samples;
}

/** Adds no distance, unless `point` shows that the runner has left `position`. */
export function recordStandstill(
  update: RunUpdate,
  position: Coordinates,
  point: LocationPoint,
): RunUpdate {
  const latest = {...point, distanceM: update.run.distanceM};
  const samples = appendSample(estimateGapDeparture(update.run, point), latest);
  const recorded = patchRun(update, {samples});
  const departure = findDeparture(samples, latest);
  return hasLeftStandstill(position, departure, latest)
    ? endStandstill(recorded, departure)
    : recorded;
}

/** Ends a standstill whose timed recovery is over, so that detection restarts. */
export function expireStandstill(
  update: RunUpdate,
  timestampMs: number,
): RunUpdate {
  const {run} = update;
  const latest = run.samples.at(-1);
  const isExpired =
    run.standstillPosition &&
    run.segment &&
    getRemainingAmount(run, run.segment, timestampMs) <= 0;
  return isExpired && latest
    ? endStandstill(update, findDeparture(run.samples, latest))
    : update;
}
