import type {PlanType, SegmentKind} from './plans/plan';
import type {Unit} from './units';

/** Times and paces are whole seconds. A pace is 0 when there is no distance. */
export interface RunTotals {
  movingSec: number;
  distanceM: number;
  avgPaceSec: number;
  /** The fastest full split, or `avgPaceSec` when there is none. */
  bestPaceSec: number;
  offPaceCues: number;
  /** Share of the time with a target and a pace that was in range, 0 to 100. */
  inRangePct: number;
}

export type ActivityState = 'recording' | 'paused' | 'finished' | 'saved';

/** Paces and the tolerance are per `unit`, the unit of the recording. */
export interface Activity extends RunTotals {
  id: string;
  planId: string | null;
  type: PlanType;
  name: string;
  notes: string;
  state: ActivityState;
  startedAtMs: number;
  endedAtMs: number;
  /** Local time minus UTC where the run started. */
  utcOffsetMinutes: number;
  unit: Unit;
  targetPaceSec: number;
  toleranceSec: number;
}

export interface Split {
  /** Starts at 1. */
  index: number;
  distanceM: number;
  sec: number;
  paceSec: number;
}

export interface SegmentResult {
  /** Starts at 1. */
  order: number;
  kind: SegmentKind;
  sec: number;
  distanceM: number;
  /** 0 when `distanceM` is 0. */
  avgPaceSec: number;
  targetPaceSec: number | null;
  /** 0 when `targetPaceSec` is null. */
  inRangePct: number;
}

/** An activity with the rows that its summary and detail screens show. */
export interface ActivityReport {
  activity: Activity;
  splits: Split[];
  segmentResults: SegmentResult[];
}
