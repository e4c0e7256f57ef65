/** Lower values play first. */
const PRIORITY = {start: 0, segment: 1, status: 2, milestone: 3, pace: 4};

const PRIORITY_BY_KIND = {
  runStarted: PRIORITY.start,
  segmentStart: PRIORITY.segment,
  segmentWarning: PRIORITY.segment,
  segmentResult: PRIORITY.segment,
  workoutComplete: PRIORITY.segment,
  countdown: PRIORITY.status,
  startCancelled: PRIORITY.status,
  storageFailure: PRIORITY.status,
  paused: PRIORITY.status,
  resumed: PRIORITY.status,
  autoPause: PRIORITY.status,
  autoResume: PRIORITY.status,
  gpsLost: PRIORITY.status,
  gpsRestored: PRIORITY.status,
  milestone: PRIORITY.milestone,
  goalReached: PRIORITY.milestone,
  speedUp: PRIORITY.pace,
  slowDown: PRIORITY.pace,
  backOnPace: PRIORITY.pace,
};

export type CueKind = keyof typeof PRIORITY_BY_KIND;

export interface Cue {
  kind: CueKind;
  text: string;
}

const DEFAULT_PULSE_COUNT = 1;
const PULSE_COUNT_BY_KIND: Partial<Record<CueKind, number>> = {
  speedUp: 2,
  slowDown: 3,
};

export function getCuePriority({kind}: Cue): number {
  return PRIORITY_BY_KIND[kind];
}

export function getPulseCount({kind}: Cue): number {
  return PULSE_COUNT_BY_KIND[kind] ?? DEFAULT_PULSE_COUNT;
}

/** True for the off-pace cues and for "Back on pace". */
export function isPaceCue(cue: Cue): boolean {
  return getCuePriority(cue) === PRIORITY.pace;
}

export function isOffPaceCue({kind}: Cue): boolean {
  return kind === 'speedUp' || kind === 'slowDown';
}
