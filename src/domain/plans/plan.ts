import type {Unit} from '../units';

export const PLAN_TYPES = ['steady', 'interval'] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

export const SEGMENT_KINDS = ['warmup', 'work', 'recover', 'cooldown'] as const;
export type SegmentKind = (typeof SEGMENT_KINDS)[number];

export const SEGMENT_MEASURES = ['time', 'distance'] as const;
export type SegmentMeasure = (typeof SEGMENT_MEASURES)[number];

export interface Segment {
  kind: SegmentKind;
  measure: SegmentMeasure;
  /** Seconds when `measure` is 'time', otherwise meters. */
  amount: number;
  targetPaceSec: number | null;
}

/** The editable fields of a plan. Paces and the tolerance are per `unit`. */
export interface PlanSettings {
  name: string;
  type: PlanType;
  unit: Unit;
  targetPaceSec: number;
  toleranceSec: number;
  goalDistanceM: number | null;
  /** A count of the unit that is current when the plan is run. */
  milestoneStep: number;
  repeats: number;
  /** Empty in a steady plan. */
  segments: Segment[];
}

export interface Plan extends PlanSettings {
  id: string;
  createdAtMs: number;
  updatedAtMs: number;
}
