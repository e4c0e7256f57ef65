import {
  formatElapsedTime,
  formatPaceWithUnit,
  formatSegmentDistance,
  formatShortDistance,
} from '../format';
import {METERS_PER_UNIT, type Unit} from '../units';
import type {PlanSettings, PlanType, Segment, SegmentKind} from './plan';
import {estimateIntervalPlan} from './planEstimate';

export const PLAN_TYPE_LABELS: Record<PlanType, string> = {
  steady: 'Steady',
  interval: 'Interval',
};

export const SEGMENT_KIND_LABELS: Record<SegmentKind, string> = {
  warmup: 'Warm-up',
  work: 'Work',
  recover: 'Recover',
  cooldown: 'Cool-down',
};

export function formatSegmentAmount(
  {measure, amount}: Pick<Segment, 'measure' | 'amount'>,
  unit: Unit,
): string {
  return measure === 'time'
    ? formatElapsedTime(amount)
    : formatSegmentDistance(amount, unit);
}

/** Returns "about 30 min, 5.2 km". */
export function formatPlanEstimate(plan: PlanSettings): string {
  const {durationSec, distanceM} = estimateIntervalPlan(plan);
  const unitCount = (distanceM / METERS_PER_UNIT[plan.unit]).toFixed(1);
  return `about ${Math.ceil(durationSec / 60)} min, ${unitCount} ${plan.unit}`;
}

/** Returns "Steady · 6:30 /km · 5 km" or "Interval · about 30 min, 5.2 km". */
export function formatPlanOverview(plan: PlanSettings): string {
  const {type, unit, targetPaceSec, goalDistanceM} = plan;
  const parts = [
    PLAN_TYPE_LABELS[type],
    type === 'steady'
      ? formatPaceWithUnit(targetPaceSec, unit)
      : formatPlanEstimate(plan),
  ];
  if (goalDistanceM !== null) {
    parts.push(formatShortDistance(goalDistanceM, unit));
  }
  return parts.join(' · ');
}

/** Returns "400 m at 5:05 /km", or "1:30" without a target. */
export function formatSegmentOverview(segment: Segment, unit: Unit): string {
  const amountText = formatSegmentAmount(segment, unit);
  return segment.targetPaceSec === null
    ? amountText
    : `${amountText} at ${formatPaceWithUnit(segment.targetPaceSec, unit)}`;
}
