import {readFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {z} from 'zod';
import {LIMITS, type Range} from '../../src/domain/limits';
import {PLAN_TYPES, SEGMENT_KINDS} from '../../src/domain/plans/plan';
import {createWorkout, type Workout} from '../../src/domain/plans/workout';
import {createDefaultProfile} from '../../src/domain/profile';
import {UNITS} from '../../src/domain/units';
import {parseTrackCsv} from '../simulation/trackFile';
import {ACTION_TYPES, type Scenario} from './replayScenario';

function createRangeSchema({min, max}: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

const paceSchema = createRangeSchema(LIMITS.paceSec);
const milestoneStepSchema = createRangeSchema(LIMITS.milestoneStep);

const segmentFields = {
  kind: z.enum(SEGMENT_KINDS),
  targetPaceSec: paceSchema.nullable().default(null),
};
const segmentSchema = z.discriminatedUnion('measure', [
  z.object({
    ...segmentFields,
    measure: z.literal('time'),
    amount: createRangeSchema(LIMITS.segmentSec),
  }),
  z.object({
    ...segmentFields,
    measure: z.literal('distance'),
    amount: createRangeSchema(LIMITS.segmentM),
  }),
]);

const planSchema = z
  .object({
    type: z.enum(PLAN_TYPES),
    targetPaceSec: paceSchema,
    toleranceSec: createRangeSchema(LIMITS.toleranceSec),
    unit: z.enum(UNITS).optional(),
    goalDistanceM: z.number().positive().nullable().default(null),
    milestoneStep: milestoneStepSchema.optional(),
    repeats: createRangeSchema(LIMITS.repeats).int().default(1),
    segments: z.array(segmentSchema).max(LIMITS.segmentCount.max).default([]),
  })
  .refine(
    ({type, segments}) =>
      type === 'steady' || segments.length >= LIMITS.segmentCount.min,
    {
      path: ['segments'],
      message: 'An interval plan needs at least one segment',
    },
  );

const profileSchema = z.object({
  unit: z.enum(UNITS).default('km'),
  cueCooldownSec: createRangeSchema(LIMITS.cueCooldownSec).optional(),
  milestoneStep: milestoneStepSchema.optional(),
  milestoneIncludesPace: z.boolean().optional(),
});

const scenarioSchema = z.object({
  track: z.string().min(1),
  plan: planSchema,
  profile: profileSchema.prefault({}),
  actions: z
    .array(
      z.object({
        elapsedSec: z.number().nonnegative(),
        type: z.enum(ACTION_TYPES),
      }),
    )
    .default([]),
});

type ScenarioFile = z.infer<typeof scenarioSchema>;

function parseScenarioJson(text: string): ScenarioFile {
  const {data, error} = scenarioSchema.safeParse(JSON.parse(text));
  if (error) {
    throw new Error(
      error.issues
        .map(({path, message}) => `${path.join('.') || 'scenario'}: ${message}`)
        .join('; '),
    );
  }
  return data;
}

function parseFile<Content>(
  path: string,
  parseText: (text: string) => Content,
): Content {
  try {
    return parseText(readFileSync(path, 'utf8'));
  } catch (cause) {
    throw new Error(`${path}: ${(cause as Error).message}`, {cause});
  }
}

function createScenarioWorkout(file: ScenarioFile): Workout {
  const profile = {...createDefaultProfile(file.profile.unit), ...file.profile};
  const {unit, milestoneStep} = profile;
  return createWorkout(
    {name: 'Replay', unit, milestoneStep, ...file.plan},
    profile,
  );
}

/** Throws an error that names the malformed file and the cause. */
export function loadScenario(path: string): Scenario {
  const file = parseFile(path, parseScenarioJson);
  return {
    workout: createScenarioWorkout(file),
    points: parseFile(resolve(dirname(path), file.track), parseTrackCsv),
    actions: file.actions,
  };
}
