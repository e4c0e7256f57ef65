import {METERS_PER_UNIT} from '../units';
import {confirmProgress} from './confirmation';
import {
  calculateSpanPaceSec,
  calculateSpanSec,
  findCrossing,
  getProgress,
} from './progress';
import type {Progress, RunUpdate} from './runState';
import {patchRun} from './runUpdate';

function calculateUntrackedSec(start: Progress, end: Progress): number {
  const movingMs = end.movingMs - start.movingMs;
  const trackedMs = end.trackedMs - start.trackedMs;
  return Math.round((movingMs - trackedMs) / 1000);
}

/** Appends a split for each whole unit that the latest sample completed. */
export function recordFullSplits(update: RunUpdate): RunUpdate {
  const {splits, lastSplitEnd, workout} = update.run;
  const index = splits.length + 1;
  const distanceM = METERS_PER_UNIT[workout.unit];
  const end = findCrossing(update.run, index * distanceM);
  if (!end) {
    return update;
  }
  const sec = calculateSpanSec(lastSplitEnd, end);
  // Derived from `sec`, so that rounding cannot make the two differ.
  const paceSec = sec - calculateUntrackedSec(lastSplitEnd, end);
  const recorded = patchRun(update, {
    splits: [...splits, {index, distanceM, sec, paceSec}],
    lastSplitEnd: end,
  });
  return recordFullSplits(confirmProgress(recorded, end.timestampMs));
}

export function recordPartialSplit(update: RunUpdate): RunUpdate {
  const {splits, lastSplitEnd, workout} = update.run;
  const end = getProgress(update.run);
  const split = {
    index: splits.length + 1,
    distanceM: end.distanceM - lastSplitEnd.distanceM,
    sec: calculateSpanSec(lastSplitEnd, end),
    paceSec: Math.round(calculateSpanPaceSec(lastSplitEnd, end, workout.unit)),
  };
  return split.distanceM > 0 || split.sec > 0
    ? patchRun(update, {splits: [...splits, split], lastSplitEnd: end})
    : update;
}
