import type {Activity} from './activity';
import {clampToRange, isInRange, LIMITS} from './limits';
import {createQuickRunPlan} from './plans/workout';
import type {Profile} from './profile';
import {getPaceBand} from './run/paceBand';
import type {Unit} from './units';

export const PACE_STEP_SEC = 5;
const MIN_SUGGESTION_DISTANCE_M = 1000;

export const PACE_PRESETS: {name: string; paceSec: Record<Unit, number>}[] = [
  {name: 'Just starting', paceSec: {km: 480, mi: 780}},
  {name: 'Easy', paceSec: {km: 420, mi: 690}},
  {name: 'Steady', paceSec: {km: 360, mi: 600}},
  {name: 'Fast', paceSec: {km: 300, mi: 480}},
];

export type PaceDefaults = Pick<
  Profile,
  'defaultPaceSec' | 'defaultToleranceSec'
>;

/** Returns the profile's default pace and tolerance in its current unit. */
export function getPaceDefaults(profile: Profile): PaceDefaults {
  const {targetPaceSec, toleranceSec} = createQuickRunPlan(profile);
  return {defaultPaceSec: targetPaceSec, defaultToleranceSec: toleranceSec};
}

/** Returns the nearest valid target that is a multiple of `PACE_STEP_SEC`. */
export function roundToPaceStep(paceSec: number): number {
  return clampToRange(
    Math.round(paceSec / PACE_STEP_SEC) * PACE_STEP_SEC,
    LIMITS.paceSec,
  );
}

/** Returns a quick run's average pace if it fits the runner better than the target did. */
export function suggestDefaultPaceSec(activity: Activity): number | null {
  const {planId, distanceM, avgPaceSec, targetPaceSec, toleranceSec} = activity;
  const isBetterFit =
    planId === null &&
    distanceM >= MIN_SUGGESTION_DISTANCE_M &&
    isInRange(avgPaceSec, LIMITS.paceSec) &&
    getPaceBand(avgPaceSec, targetPaceSec, toleranceSec) !== 'inRange';
  return isBetterFit ? avgPaceSec : null;
}
