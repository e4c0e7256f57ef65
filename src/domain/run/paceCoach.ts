import {createFixedCue, createPaceCue} from '../cues/cueSentences';
import {METERS_PER_UNIT} from '../units';
import {
  getCurrentPace,
  getTargetPaceSec,
  MIN_STABLE_WINDOW_MS,
} from './currentPace';
import {addBandTime, getPaceBand, type PaceBand} from './paceBand';
import {isReadingCurrent, type PaceReading} from './recentPace';
import type {CoachState, RunState, RunUpdate} from './runState';
import {addCue, patchRun} from './runUpdate';
import {getRemainingAmount} from './segments';

/** A pace cue that would start later than this no longer describes the runner. */
export const MAX_PACE_CUE_DELAY_MS = 5000;
const OFF_PACE_DURATION_MS = 15_000;
const BACK_ON_PACE_DURATION_MS = 5000;
const SEGMENT_END_SILENCE_SEC = 10;

function patchCoach(
  update: RunUpdate,
  changes: Partial<CoachState>,
): RunUpdate {
  return patchRun(update, {coach: {...update.run.coach, ...changes}});
}

function isCueDue(
  {coach, workout, nowMs}: RunState,
  band: PaceBand,
  streakMs: number,
): boolean {
  if (band === 'inRange') {
    return coach.isAwaitingReturn && streakMs >= BACK_ON_PACE_DURATION_MS;
  }
  const isInCooldown =
    coach.lastCorrectionMs !== null &&
    nowMs - coach.lastCorrectionMs < workout.cueCooldownSec * 1000;
  return streakMs >= OFF_PACE_DURATION_MS && !isInCooldown;
}

function isSegmentEnding(
  run: RunState,
  {timestampMs, paceSec}: PaceReading,
): boolean {
  if (!run.segment) {
    return false;
  }
  const remainingAmount = getRemainingAmount(run, run.segment, timestampMs);
  const remainingSec =
    run.segment.current.measure === 'time'
      ? remainingAmount
      : (remainingAmount / METERS_PER_UNIT[run.workout.unit]) * paceSec;
  return remainingSec <= SEGMENT_END_SILENCE_SEC;
}

function isCueHeld(run: RunState, reading: PaceReading): boolean {
  return (
    run.nowMs - reading.timestampMs > MAX_PACE_CUE_DELAY_MS ||
    isSegmentEnding(run, reading) ||
    !isReadingCurrent(run, reading)
  );
}

function announcePace(
  update: RunUpdate,
  {band, paceSec}: PaceReading,
): RunUpdate {
  const {coach, workout, nowMs} = update.run;
  if (band === 'inRange') {
    return addCue(
      patchCoach(update, {isAwaitingReturn: false}),
      createFixedCue('backOnPace'),
    );
  }
  const counted = patchCoach(update, {
    lastCorrectionMs: nowMs,
    isAwaitingReturn: true,
    offPaceCues: coach.offPaceCues + 1,
  });
  return addCue(counted, createPaceCue(band, paceSec, workout.unit));
}

function recordBandTime(
  update: RunUpdate,
  band: PaceBand,
  durationMs: number,
): RunUpdate {
  const {bandTime, segment} = update.run;
  return patchRun(update, {
    bandTime: addBandTime(bandTime, band, durationMs),
    segment: segment && {
      ...segment,
      bandTime: addBandTime(segment.bandTime, band, durationMs),
    },
  });
}

/** Compares the pace at the latest sample with the target, and cues if due. */
export function coachPace(update: RunUpdate): RunUpdate {
  const {run} = update;
  const pace = getCurrentPace(run);
  const targetPaceSec = getTargetPaceSec(run);
  const [previous, latest] = run.samples.slice(-2);
  if (!previous || !latest || !pace || targetPaceSec === null) {
    return patchCoach(update, {streak: null});
  }
  const {timestampMs} = latest;
  const {paceSec, windowMs} = pace;
  const durationMs = Math.min(windowMs, timestampMs - previous.timestampMs);
  const band = getPaceBand(paceSec, targetPaceSec, run.workout.toleranceSec);
  const streak =
    run.coach.streak?.band === band
      ? run.coach.streak
      : {band, startMs: timestampMs - durationMs};
  const measuredMs = windowMs < MIN_STABLE_WINDOW_MS ? 0 : durationMs;
  const measured = recordBandTime(
    patchCoach(update, {streak}),
    band,
    measuredMs,
  );
  const reading = {timestampMs, paceSec, targetPaceSec, band};
  return isCueDue(run, band, timestampMs - streak.startMs) &&
    !isCueHeld(run, reading)
    ? announcePace(measured, reading)
    : measured;
}

/** Reverts the last off-pace cue, which the runner never heard. */
export function revertPaceCue(update: RunUpdate): RunUpdate {
  return patchCoach(update, {
    lastCorrectionMs: null,
    isAwaitingReturn: false,
    offPaceCues: Math.max(0, update.run.coach.offPaceCues - 1),
  });
}
