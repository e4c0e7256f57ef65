import type {SegmentResult, Split} from '../activity';
import type {Cue} from '../cues/cue';
import type {Coordinates, LocationPoint, TrackPoint} from '../location';
import type {Segment} from '../plans/plan';
import type {Workout} from '../plans/workout';
import type {BandTime, PaceBand} from './paceBand';
import type {Sample} from './sampleWindow';
import type {Stopwatch} from './stopwatch';

export type RunStatus = 'running' | 'autoPaused' | 'paused' | 'finished';

/** The run's totals at one moment. */
export interface Progress {
  timestampMs: number;
  distanceM: number;
  movingMs: number;
  trackedMs: number;
}

export interface SignalState {
  /** Time of the last accepted point, or of the start or resume if later. */
  lastAcceptedMs: number;
  lastInaccurateMs: number | null;
  lastLostCueMs: number | null;
  isLossAnnounced: boolean;
}

export interface CoachState {
  /** The band of the current pace, and when the pace entered it. */
  streak: {band: PaceBand; startMs: number} | null;
  lastCorrectionMs: number | null;
  isAwaitingReturn: boolean;
  offPaceCues: number;
}

export interface ActiveSegment {
  /** Position in the running order, from 0. */
  index: number;
  current: Segment;
  next: Segment | null;
  /** The count of work segments started, `current` included. */
  workNumber: number;
  workCount: number;
  startMovingMs: number;
  isWarningAnnounced: boolean;
  bandTime: BandTime;
}

export interface EndedSegment {
  segment: Segment;
  end: Progress;
  bandTime: BandTime;
}

/**
 * Stored as the run's JSON checkpoint. Every timestamp in it is on the run
 * clock: the monotonic clock minus `clockOffsetMs`.
 */
export interface RunState {
  workout: Workout;
  status: RunStatus;
  clockOffsetMs: number;
  /** The latest time of any event. A point can be older. */
  nowMs: number;
  /** Time of the start or the last manual resume. Older fixes are cached ones. */
  resumedAtMs: number;
  movingTime: Stopwatch;
  /** Moving time without the waits for a first point. Paces use it. */
  trackedTime: Stopwatch;
  distanceM: number;
  /** The accepted points that span the pace window, oldest first. */
  samples: Sample[];
  /** Consecutive points that failed the speed filter but agree with each other. */
  outliers: LocationPoint[];
  /** The start of the distance step in progress. */
  stepStart: Sample | null;
  /** Time and distance up to here are final: no pause is back-dated past it. */
  confirmedUntilMs: number;
  lastTrackPointMs: number | null;
  /** Set while auto-paused, and while standing in a timed recover segment. */
  standstillPosition: Coordinates | null;
  /** Current pace ignores everything before this time. */
  paceWindowStartMs: number;
  bandTime: BandTime;
  signal: SignalState;
  coach: CoachState;
  /** Null in a steady run and after the last segment. */
  segment: ActiveSegment | null;
  /** Segments whose end distance awaits the next point. */
  endedSegments: EndedSegment[];
  /** Where the last element of `segmentResults` ends. */
  lastSegmentEnd: Progress;
  /** Where the last element of `splits` ends. */
  lastSplitEnd: Progress;
  milestoneCount: number;
  isGoalReached: boolean;
  /** Append-only. */
  splits: Split[];
  /** Append-only. */
  segmentResults: SegmentResult[];
}

/** The state after one event, with the cues and points that the event produced. */
export interface RunUpdate {
  run: RunState;
  cues: Cue[];
  /** Their timestamps are on the monotonic clock. */
  trackPoints: TrackPoint[];
}
