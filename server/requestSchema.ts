import {z} from 'zod';
import {LIMITS} from '../src/domain/limits';
import {PLAN_TYPES, SEGMENT_KINDS} from '../src/domain/plans/plan';
import type {SummaryRequest} from '../src/domain/summaryRequest';
import {calculatePaceSec, convertPaceSec} from '../src/domain/units';
import {HttpError} from './httpError';

const MAX_SPLIT_COUNT = 1000;
const MAX_SEGMENT_COUNT = LIMITS.segmentCount.max * LIMITS.repeats.max;
const MAX_DURATION_SEC = MAX_SEGMENT_COUNT * LIMITS.segmentSec.max;
/** Twice the limit of the app's point filter, so no recorded run reaches it. */
const MAX_SPEED_MPS = 20;
/** Margins for rounding and GPS noise in comparisons between fields. */
const MARGIN_M = 100;
const MARGIN_SEC = 5;

const distanceSchema = z.number().nonnegative();
const durationSchema = z.number().nonnegative().max(MAX_DURATION_SEC);
/** 0 without distance, and unbounded as the distance approaches 0. */
const paceSchema = z.number().nonnegative();
/** A plan that was entered in one unit can be run in the other. */
const targetPaceSchema = z
  .number()
  .min(convertPaceSec(LIMITS.paceSec.min, 'mi', 'km'))
  .max(convertPaceSec(LIMITS.paceSec.max, 'km', 'mi'));

function isPossibleSpeed(distanceM: number, sec: number): boolean {
  return distanceM <= sec * MAX_SPEED_MPS + MARGIN_M;
}

/** A pace excludes the wait for GPS, so `sec` gives it no lower bound. */
function isPossiblePace(
  paceSec: number,
  {distanceM, sec}: {distanceM: number; sec: number},
): boolean {
  if (distanceM < MARGIN_M) {
    return true;
  }
  return (
    isPossibleSpeed(distanceM, sec) &&
    paceSec >= calculatePaceSec(1, MAX_SPEED_MPS, 'km') &&
    paceSec <= Math.ceil(calculatePaceSec(sec + MARGIN_SEC, distanceM, 'mi'))
  );
}

const splitSchema = z
  .strictObject({
    index: z.int().min(1).max(MAX_SPLIT_COUNT),
    distanceM: distanceSchema,
    sec: durationSchema,
    paceSec: paceSchema,
  })
  .refine(
    split => isPossiblePace(split.paceSec, split),
    'Impossible combination of distanceM, sec and paceSec',
  );

const segmentResultSchema = z
  .strictObject({
    order: z.int().min(1).max(MAX_SEGMENT_COUNT),
    kind: z.enum(SEGMENT_KINDS),
    sec: durationSchema,
    distanceM: distanceSchema,
    avgPaceSec: paceSchema,
    targetPaceSec: targetPaceSchema.nullable(),
    inRangePct: z.number().min(0).max(100),
  })
  .refine(
    result => isPossiblePace(result.avgPaceSec, result),
    'Impossible combination of distanceM, sec and avgPaceSec',
  );

const requestSchema: z.ZodType<SummaryRequest> = z
  .strictObject({
    type: z.enum(PLAN_TYPES),
    distanceM: distanceSchema,
    movingSec: durationSchema,
    offPaceCues: z.int().nonnegative(),
    splits: z.array(splitSchema).max(MAX_SPLIT_COUNT),
    segmentResults: z.array(segmentResultSchema).max(MAX_SEGMENT_COUNT),
  })
  .refine(
    run => isPossibleSpeed(run.distanceM, run.movingSec),
    `distanceM and movingSec imply a speed above ${MAX_SPEED_MPS} m/s`,
  )
  .refine(
    run => run.offPaceCues <= run.movingSec + MARGIN_SEC,
    'offPaceCues exceeds one per second of movingSec',
  )
  .refine(
    run =>
      [...run.splits, ...run.segmentResults].every(
        ({distanceM, sec}) =>
          distanceM <= run.distanceM + MARGIN_M &&
          sec <= run.movingSec + MARGIN_SEC,
      ),
    'A split or segment result exceeds distanceM or movingSec',
  );

/** Throws a 400 that names the first invalid field. */
export function parseSummaryRequest(body: unknown): SummaryRequest {
  const result = requestSchema.safeParse(body);
  if (!result.success) {
    const [firstMessage] = result.error.issues.map(
      ({path, message}) => `${['body', ...path].join('.')}: ${message}`,
    );
    throw new HttpError(400, `Invalid ${firstMessage}`);
  }
  return result.data;
}
