import type {Profile} from '../profile';
import {convertPaceSec, type Unit} from '../units';
import type {PlanSettings} from './plan';

/** A run's own copy of its plan and cue settings, in the runner's unit. */
export interface Workout extends PlanSettings {
  cueCooldownSec: number;
  milestoneIncludesPace: boolean;
}

/** Returns the same effort with paces and the tolerance per `unit`. */
export function convertPlan(plan: PlanSettings, unit: Unit): PlanSettings {
  return {
    name: plan.name,
    type: plan.type,
    unit,
    targetPaceSec: convertPaceSec(plan.targetPaceSec, plan.unit, unit),
    toleranceSec: convertPaceSec(plan.toleranceSec, plan.unit, unit),
    goalDistanceM: plan.goalDistanceM,
    milestoneStep: plan.milestoneStep,
    repeats: plan.repeats,
    segments: plan.segments.map(segment => ({
      ...segment,
      targetPaceSec:
        segment.targetPaceSec === null
          ? null
          : convertPaceSec(segment.targetPaceSec, plan.unit, unit),
    })),
  };
}

/** Returns a steady plan with the profile's defaults, in the current unit. */
export function createQuickRunPlan(profile: Profile): PlanSettings {
  const plan: PlanSettings = {
    name: 'Quick run',
    type: 'steady',
    unit: profile.paceUnit,
    targetPaceSec: profile.defaultPaceSec,
    toleranceSec: profile.defaultToleranceSec,
    goalDistanceM: null,
    milestoneStep: profile.milestoneStep,
    repeats: 1,
    segments: [],
  };
  return convertPlan(plan, profile.unit);
}

export function createWorkout(plan: PlanSettings, profile: Profile): Workout {
  return {
    ...convertPlan(plan, profile.unit),
    cueCooldownSec: profile.cueCooldownSec,
    milestoneIncludesPace: profile.milestoneIncludesPace,
  };
}
