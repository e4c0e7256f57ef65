import {
  type Cue,
  type CueKind,
  getCuePriority,
  getPulseCount,
  isOffPaceCue,
  isPaceCue,
} from '../domain/cues/cue';
import type {Profile} from '../domain/profile';
import {MAX_PACE_CUE_DELAY_MS} from '../domain/run/paceCoach';
import type {CancelTimer, Clock} from '../services/clock';
import type {Speech, Vibrator} from '../services/cuePlayers';

// About twice the duration of an utterance at the default speech rate.
const SPEECH_TIMEOUT_BASE_MS = 4000;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 120;
/** Includes a rest, so that consecutive patterns can be counted separately. */
const VIBRATION_SLOT_PER_PULSE_MS = 1000;

/** After one of these, a waiting pace cue no longer describes the runner. */
const PACE_RESET_KINDS: CueKind[] = [
  'segmentStart',
  'workoutComplete',
  'paused',
  'autoPause',
  'gpsLost',
];

export interface CueQueue {
  enqueue(cues: Cue[]): void;
  /** Stops the current utterance and discards the waiting cues. */
  clear(): void;
}

export interface CueQueueOptions {
  speech: Speech;
  vibrator: Vibrator;
  clock: Clock;
  getSettings(): Pick<Profile, 'voiceOn' | 'duckOtherAudio'>;
  /** Reports a "Speed up" or "Slow down" that became stale before it played. */
  onPaceCueDropped(): void;
}

interface QueueEntry {
  cue: Cue;
  enqueuedAtMs: number;
}

function isSupersededBy(waitingCue: Cue, newCue: Cue): boolean {
  return (
    waitingCue.kind === newCue.kind ||
    (waitingCue.kind === 'segmentWarning' && newCue.kind === 'segmentStart') ||
    (isPaceCue(waitingCue) && PACE_RESET_KINDS.includes(newCue.kind))
  );
}

/** Plays one cue at a time, by priority and then in order of arrival. */
export function createCueQueue({
  speech,
  vibrator,
  clock,
  getSettings,
  onPaceCueDropped,
}: CueQueueOptions): CueQueue {
  let waitingEntries: QueueEntry[] = [];
  let activeEntry: QueueEntry | null = null;
  let cancelTimer: CancelTimer | null = null;

  function reportDropped({cue}: QueueEntry): void {
    if (isOffPaceCue(cue)) {
      onPaceCueDropped();
    }
  }

  function endPlayback(): void {
    cancelTimer?.();
    activeEntry = null;
    playNext();
  }

  function abortPlayback(): void {
    void speech.stop();
    endPlayback();
  }

  function vibrateCue(cue: Cue): void {
    const pulseCount = getPulseCount(cue);
    cancelTimer?.();
    cancelTimer = clock.setTimeout(
      endPlayback,
      pulseCount * VIBRATION_SLOT_PER_PULSE_MS,
    );
    vibrator.vibrate(pulseCount);
  }

  function speakEntry(entry: QueueEntry): void {
    const {cue} = entry;
    const timeoutMs =
      SPEECH_TIMEOUT_BASE_MS +
      cue.text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS;
    cancelTimer = clock.setTimeout(abortPlayback, timeoutMs);
    // An aborted utterance can settle while a later entry is active.
    speech.speak(cue.text, {duckOtherAudio: getSettings().duckOtherAudio}).then(
      () => activeEntry === entry && endPlayback(),
      () => activeEntry === entry && vibrateCue(cue),
    );
  }

  function playNext(): void {
    const entry = activeEntry ? undefined : waitingEntries.shift();
    if (!entry) {
      return;
    }
    if (
      isPaceCue(entry.cue) &&
      clock.getMonotonicMs() - entry.enqueuedAtMs > MAX_PACE_CUE_DELAY_MS
    ) {
      reportDropped(entry);
      playNext();
      return;
    }
    activeEntry = entry;
    if (getSettings().voiceOn) {
      speakEntry(entry);
    } else {
      vibrateCue(entry.cue);
    }
  }

  return {
    enqueue(cues) {
      const enqueuedAtMs = clock.getMonotonicMs();
      const supersededEntries = waitingEntries.filter(entry =>
        cues.some(cue => isSupersededBy(entry.cue, cue)),
      );
      waitingEntries = [
        ...waitingEntries.filter(entry => !supersededEntries.includes(entry)),
        ...cues.map(cue => ({cue, enqueuedAtMs})),
      ].sort(
        (left, right) => getCuePriority(left.cue) - getCuePriority(right.cue),
      );
      supersededEntries.forEach(reportDropped);
      playNext();
    },
    clear() {
      waitingEntries = [];
      if (activeEntry) {
        abortPlayback();
      }
    },
  };
}
