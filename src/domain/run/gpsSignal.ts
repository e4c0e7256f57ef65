import {createFixedCue} from '../cues/cueSentences';
import type {RunState, RunUpdate, SignalState} from './runState';
import {addCue, patchRun} from './runUpdate';

export const GPS_TIMEOUT_MS = 15_000;
/** Keeps a single inaccurate fix from changing the screen. */
const WEAK_SIGNAL_DELAY_MS = 3000;
const LOST_CUE_COOLDOWN_MS = 120_000;

/** 'weak' means that fixes arrive but are too inaccurate to use. */
export type GpsStatus = 'good' | 'weak' | 'lost';

export function patchSignal(
  update: RunUpdate,
  changes: Partial<SignalState>,
): RunUpdate {
  return patchRun(update, {signal: {...update.run.signal, ...changes}});
}

export function hasGpsTimedOut({nowMs, signal}: RunState): boolean {
  return nowMs - signal.lastAcceptedMs >= GPS_TIMEOUT_MS;
}

export function getGpsStatus(run: RunState): GpsStatus {
  const {lastAcceptedMs, lastInaccurateMs} = run.signal;
  const isWeak =
    lastInaccurateMs !== null &&
    lastInaccurateMs - lastAcceptedMs >= WEAK_SIGNAL_DELAY_MS &&
    run.nowMs - lastInaccurateMs < GPS_TIMEOUT_MS;
  if (isWeak) {
    return 'weak';
  }
  return hasGpsTimedOut(run) ? 'lost' : 'good';
}

/** Announces a loss of GPS, and the end of a loss that was announced. */
export function announceSignalChange(update: RunUpdate): RunUpdate {
  const {nowMs, signal, samples} = update.run;
  const isLost = hasGpsTimedOut(update.run);
  if (isLost === signal.isLossAnnounced) {
    return update;
  }
  if (!isLost) {
    // A resume restarts the timeout without a point.
    return samples.length === 0
      ? update
      : addCue(
          patchSignal(update, {isLossAnnounced: false}),
          createFixedCue('gpsRestored'),
        );
  }
  if (
    signal.lastLostCueMs !== null &&
    nowMs - signal.lastLostCueMs < LOST_CUE_COOLDOWN_MS
  ) {
    return update;
  }
  return addCue(
    patchSignal(update, {isLossAnnounced: true, lastLostCueMs: nowMs}),
    createFixedCue('gpsLost'),
  );
}
