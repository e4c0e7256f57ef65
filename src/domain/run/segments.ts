import {
  createFixedCue,
  createSegmentStartCue,
  createSegmentWarningCue,
} from '../cues/cueSentences';
import type {Segment} from '../plans/plan';
import {expandSegments} from '../plans/segmentSequence';
import {confirmProgress} from './confirmation';
import {restartPaceWindow} from './currentPace';
import {ZERO_BAND_TIME} from './paceBand';
import {findCrossing, getProgress} from './progress';
import type {ActiveSegment, Progress, RunState, RunUpdate} from './runState';
import {addCue, patchRun} from './runUpdate';
import {readStopwatchMs} from './stopwatch';

const WARNING_SEC = 5;

function countWorkSegments(segments: Segment[]): number {
  return segments.filter(({kind}) => kind === 'work').length;
}

/** Starts the segment at `index`, or completes the workout if there is none. */
export function startSegment(
  update: RunUpdate,
  index: number,
  start: Progress,
): RunUpdate {
  const {workout} = update.run;
  const sequence = expandSegments(workout);
  const current = sequence[index];
  const restarted = restartPaceWindow(
    confirmProgress(update, start.timestampMs),
    start.timestampMs,
  );
  if (!current) {
    return addCue(restarted, createFixedCue('workoutComplete'));
  }
  const segment = {
    index,
    current,
    next: sequence[index + 1] ?? null,
    workNumber: countWorkSegments(sequence.slice(0, index + 1)),
    workCount: countWorkSegments(sequence),
    startMovingMs: start.movingMs,
    isWarningAnnounced: false,
    bandTime: ZERO_BAND_TIME,
  };
  return addCue(
    patchRun(restarted, {segment}),
    createSegmentStartCue(segment, workout.unit),
  );
}

export function endSegment(
  update: RunUpdate,
  {current, bandTime}: ActiveSegment,
  end: Progress,
): RunUpdate {
  return patchRun(update, {
    segment: null,
    endedSegments: [
      ...update.run.endedSegments,
      {segment: current, end, bandTime},
    ],
  });
}

export function startNextSegment(
  update: RunUpdate,
  segment: ActiveSegment,
  boundary: Progress,
): RunUpdate {
  return startSegment(
    endSegment(update, segment, boundary),
    segment.index + 1,
    boundary,
  );
}

/** Returns seconds or meters, by the segment's measure. Negative once overdue. */
export function getRemainingAmount(
  run: RunState,
  {current, startMovingMs}: ActiveSegment,
  timestampMs: number,
): number {
  if (current.measure === 'time') {
    return (
      current.amount -
      Math.max(
        0,
        readStopwatchMs(run.movingTime, timestampMs) - startMovingMs,
      ) /
        1000
    );
  }
  const isStartMeasured = run.endedSegments.length === 0;
  return (
    current.amount -
    (isStartMeasured ? run.distanceM - run.lastSegmentEnd.distanceM : 0)
  );
}

export function isInTimedRecovery({segment}: RunState): boolean {
  return (
    segment?.current.kind === 'recover' && segment.current.measure === 'time'
  );
}

/** Ends each timed segment that is due by `timestampMs`, at its exact time. */
export function advanceTimedSegments(
  update: RunUpdate,
  timestampMs: number,
): RunUpdate {
  const {run} = update;
  const {segment} = run;
  if (segment?.current.measure !== 'time' || run.status !== 'running') {
    return update;
  }
  const remainingSec = getRemainingAmount(run, segment, timestampMs);
  if (remainingSec <= 0) {
    const end = getProgress(run, Math.round(timestampMs + remainingSec * 1000));
    return advanceTimedSegments(
      startNextSegment(update, segment, end),
      timestampMs,
    );
  }
  if (
    remainingSec <= WARNING_SEC &&
    segment.next?.kind === 'work' &&
    !segment.isWarningAnnounced
  ) {
    const warned = patchRun(update, {
      segment: {...segment, isWarningAnnounced: true},
    });
    return addCue(warned, createSegmentWarningCue(Math.ceil(remainingSec)));
  }
  return update;
}

/** Ends the current distance segment if the latest sample completed it. */
export function advanceDistanceSegment(update: RunUpdate): RunUpdate {
  const {segment, endedSegments, lastSegmentEnd} = update.run;
  if (segment?.current.measure !== 'distance' || endedSegments.length > 0) {
    return update;
  }
  const end = findCrossing(
    update.run,
    lastSegmentEnd.distanceM + segment.current.amount,
  );
  return end ? startNextSegment(update, segment, end) : update;
}
