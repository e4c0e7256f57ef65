import {createFixedCue} from '../cues/cueSentences';
import type {LocationPoint} from '../location';
import type {Workout} from '../plans/workout';
import {announceSignalChange} from './gpsSignal';
import {ZERO_BAND_TIME} from './paceBand';
import {revertPaceCue} from './paceCoach';
import {ZERO_PROGRESS} from './progress';
import {
  applyFinish,
  applyPause,
  applyResume,
  applySkip,
  stopRecording,
} from './runControls';
import type {RunState, RunUpdate} from './runState';
import {addCue, createUpdate, patchRun} from './runUpdate';
import {advanceTimedSegments, startSegment} from './segments';
import {expireStandstill} from './standstill';
import {startStopwatch, ZERO_STOPWATCH} from './stopwatch';
import {trackLocation} from './tracking';

/** Times are on the monotonic clock. For 'recover' it is a new one. */
export type RunEvent =
  | {type: 'location'; point: LocationPoint}
  | {
      type: 'tick' | 'pause' | 'resume' | 'skipSegment' | 'finish' | 'recover';
      nowMs: number;
    }
  | {type: 'dropPaceCue'};

const TIMED_EVENT_HANDLERS = {
  tick: announceSignalChange,
  pause: applyPause,
  resume: applyResume,
  skipSegment: applySkip,
  finish: applyFinish,
};

export function startRun(workout: Workout, nowMs: number): RunUpdate {
  const run: RunState = {
    workout,
    status: 'running',
    clockOffsetMs: nowMs,
    nowMs: 0,
    resumedAtMs: 0,
    movingTime: startStopwatch(ZERO_STOPWATCH, 0),
    trackedTime: ZERO_STOPWATCH,
    distanceM: 0,
    samples: [],
    outliers: [],
    stepStart: null,
    confirmedUntilMs: 0,
    lastTrackPointMs: null,
    standstillPosition: null,
    paceWindowStartMs: 0,
    bandTime: ZERO_BAND_TIME,
    signal: {
      lastAcceptedMs: 0,
      lastInaccurateMs: null,
      lastLostCueMs: null,
      isLossAnnounced: false,
    },
    coach: {
      streak: null,
      lastCorrectionMs: null,
      isAwaitingReturn: false,
      offPaceCues: 0,
    },
    segment: null,
    endedSegments: [],
    lastSegmentEnd: ZERO_PROGRESS,
    lastSplitEnd: ZERO_PROGRESS,
    milestoneCount: 0,
    isGoalReached: false,
    splits: [],
    segmentResults: [],
  };
  const started = addCue(createUpdate(run), createFixedCue('runStarted'));
  return workout.type === 'interval'
    ? startSegment(started, 0, ZERO_PROGRESS)
    : started;
}

function convertToRunClockMs(run: RunState, monotonicMs: number): number {
  return Math.round(monotonicMs - run.clockOffsetMs);
}

/** The run clock never goes back, and ignores a `timestampMs` that is not finite. */
function advanceRunClock(run: RunState, timestampMs: number): RunUpdate {
  const isLater = Number.isFinite(timestampMs) && timestampMs > run.nowMs;
  return createUpdate(isLater ? {...run, nowMs: timestampMs} : run);
}

function endDueSegments(update: RunUpdate): RunUpdate {
  const {nowMs} = update.run;
  return advanceTimedSegments(expireStandstill(update, nowMs), nowMs);
}

function applyLocation(run: RunState, point: LocationPoint): RunUpdate {
  const timestampMs = convertToRunClockMs(run, point.timestampMs);
  const isSpeedKnown =
    point.speedMps !== null &&
    point.speedMps >= 0 &&
    Number.isFinite(point.speedMps);
  const tracked = trackLocation(advanceRunClock(run, timestampMs), {
    ...point,
    timestampMs,
    speedMps: isSpeedKnown ? point.speedMps : null,
  });
  return announceSignalChange(endDueSegments(tracked));
}

/** A finished run only accepts 'dropPaceCue'. A paused one ignores points and ticks. */
export function applyRunEvent(run: RunState, event: RunEvent): RunUpdate {
  if (event.type === 'dropPaceCue') {
    return revertPaceCue(createUpdate(run));
  }
  const isSensorEvent = event.type === 'location' || event.type === 'tick';
  if (run.status === 'finished' || (run.status === 'paused' && isSensorEvent)) {
    return createUpdate(run);
  }
  if (event.type === 'location') {
    return applyLocation(run, event.point);
  }
  if (event.type === 'recover') {
    return stopRecording(
      patchRun(createUpdate(run), {clockOffsetMs: event.nowMs - run.nowMs}),
    );
  }
  const advanced = advanceRunClock(run, convertToRunClockMs(run, event.nowMs));
  return TIMED_EVENT_HANDLERS[event.type](endDueSegments(advanced));
}
