import {METERS_PER_UNIT} from '../units';
import type {PlanSettings} from './plan';
import {expandSegments} from './segmentSequence';

export interface PlanEstimate {
  durationSec: number;
  distanceM: number;
}

/** Assumes the plan's target pace for a segment without a target. */
export function estimateIntervalPlan(plan: PlanSettings): PlanEstimate {
  const estimate = {durationSec: 0, distanceM: 0};
  for (const {measure, amount, targetPaceSec} of expandSegments(plan)) {
    const speedMps =
      METERS_PER_UNIT[plan.unit] / (targetPaceSec ?? plan.targetPaceSec);
    const durationSec = measure === 'time' ? amount : amount / speedMps;
    estimate.durationSec += durationSec;
    estimate.distanceM += durationSec * speedMps;
  }
  return estimate;
}
