/** Inclusive bounds. */
export interface Range {
  min: number;
  max: number;
}

export const LIMITS = {
  paceSec: {min: 150, max: 1200},
  toleranceSec: {min: 5, max: 120},
  nameLength: {min: 1, max: 40},
  segmentCount: {min: 1, max: 20},
  repeats: {min: 1, max: 30},
  segmentSec: {min: 10, max: 7200},
  segmentM: {min: 50, max: 50_000},
  goalUnits: {min: 0.1, max: 500},
  milestoneStep: {min: 0.25, max: 5},
  cueCooldownSec: {min: 20, max: 180},
} satisfies Record<string, Range>;

export function isInRange(value: number, {min, max}: Range): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, {min, max}: Range): number {
  return Math.min(max, Math.max(min, value));
}
