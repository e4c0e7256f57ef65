import {z} from 'zod';
import {
  createDurationText,
  createNumberSchema,
  type DurationText,
  nameSchema,
  paceSchema,
  parseDecimal,
  parseInteger,
} from '../inputs';
import {clampToRange, LIMITS} from '../limits';
import type {Profile} from '../profile';
import {METERS_PER_UNIT, type Unit} from '../units';
import type {PlanSettings, PlanType} from './plan';
import {
  createSegmentDraft,
  createUnitsText,
  SEGMENT_SCHEMAS,
  type SegmentDraft,
} from './segmentDraft';
import {createQuickRunPlan} from './workout';

export const DEFAULT_PLAN_NAMES: Record<PlanType, string> = {
  steady: 'Steady run',
  interval: 'Interval session',
};

export const SEGMENT_LIMIT_MESSAGE = `A plan can have up to ${LIMITS.segmentCount.max} segments.`;

/** A plan as typed in the plan editor. */
export interface PlanDraft {
  name: string;
  type: PlanType;
  targetPace: DurationText;
  tolerance: string;
  goal: string;
  milestoneStep: string;
  repeats: string;
  segments: SegmentDraft[];
}

/** Returns a valid plan even when a unit change put a default beyond its limit. */
export function createDefaultPlan(profile: Profile): PlanSettings {
  const plan = createQuickRunPlan(profile);
  return {
    ...plan,
    name: DEFAULT_PLAN_NAMES.steady,
    targetPaceSec: clampToRange(plan.targetPaceSec, LIMITS.paceSec),
    toleranceSec: clampToRange(plan.toleranceSec, LIMITS.toleranceSec),
  };
}

export function createPlanDraft(plan: PlanSettings): PlanDraft {
  const {unit, goalDistanceM} = plan;
  return {
    name: plan.name,
    type: plan.type,
    targetPace: createDurationText(plan.targetPaceSec),
    tolerance: String(plan.toleranceSec),
    goal: goalDistanceM === null ? '' : createUnitsText(goalDistanceM, unit),
    milestoneStep: String(plan.milestoneStep),
    repeats: String(plan.repeats),
    segments: plan.segments.map(segment => createSegmentDraft(segment, unit)),
  };
}

/** A steady draft can hold hidden interval fields, which must not block saving. */
function resetHiddenFields(draft: PlanDraft): PlanDraft {
  return draft.type === 'steady'
    ? {...draft, repeats: '1', segments: []}
    : draft;
}

function createPlanSchema(unit: Unit): z.ZodType<PlanSettings, PlanDraft> {
  const {toleranceSec, goalUnits, milestoneStep, repeats, segmentCount} =
    LIMITS;
  const goalSchema = createNumberSchema(
    parseDecimal,
    goalUnits,
    `Enter a goal from ${goalUnits.min} to ${goalUnits.max} ${unit}, or leave it empty.`,
  );
  const fieldsSchema = z
    .object({
      name: nameSchema,
      type: z.custom<PlanType>(),
      targetPace: paceSchema,
      tolerance: createNumberSchema(
        parseInteger,
        toleranceSec,
        `Enter a tolerance from ${toleranceSec.min} to ${toleranceSec.max} seconds.`,
      ),
      goal: z
        .string()
        .transform(text => text.trim() || null)
        .pipe(goalSchema.nullable()),
      milestoneStep: createNumberSchema(
        parseDecimal,
        milestoneStep,
        `Enter a distance from ${milestoneStep.min} to ${milestoneStep.max} ${unit}.`,
      ),
      repeats: createNumberSchema(
        parseInteger,
        repeats,
        `Enter ${repeats.min} to ${repeats.max} repeats.`,
      ),
      segments: z
        .array(SEGMENT_SCHEMAS[unit])
        .max(segmentCount.max, SEGMENT_LIMIT_MESSAGE),
    })
    .refine(
      ({type, segments}) =>
        type === 'steady' || segments.length >= segmentCount.min,
      {
        path: ['segments'],
        message: 'Add at least one segment.',
      },
    );
  return z
    .custom<PlanDraft>()
    .transform(resetHiddenFields)
    .pipe(fieldsSchema)
    .transform(({targetPace, tolerance, goal, ...fields}) => ({
      ...fields,
      unit,
      targetPaceSec: targetPace,
      toleranceSec: tolerance,
      goalDistanceM: goal === null ? null : goal * METERS_PER_UNIT[unit],
    }));
}

export const PLAN_SCHEMAS = {
  km: createPlanSchema('km'),
  mi: createPlanSchema('mi'),
};
