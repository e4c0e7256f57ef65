import {z} from 'zod';
import {formatSegmentDistance} from '../format';
import {
  createDurationText,
  type DurationText,
  paceSchema,
  parseDecimal,
  parseDurationSec,
} from '../inputs';
import {isInRange, LIMITS} from '../limits';
import {METERS_PER_UNIT, type Unit} from '../units';
import {type Segment, SEGMENT_KINDS, type SegmentKind} from './plan';

const DEFAULT_DURATION_SEC = 60;
const DEFAULT_DISTANCE_M = 400;

/** A time or a distance. Each mode keeps its text while another is selected. */
export interface ExtentDraft {
  mode: 'duration' | 'meters' | 'units';
  duration: DurationText;
  meters: string;
  units: string;
}

/** A segment as typed in the plan editor. */
export interface SegmentDraft {
  kind: SegmentKind;
  extent: ExtentDraft;
  targetPace: DurationText | null;
}

/** Returns `distanceM` as an editable count of `unit`. */
export function createUnitsText(distanceM: number, unit: Unit): string {
  return String(Number((distanceM / METERS_PER_UNIT[unit]).toFixed(4)));
}

function createExtentDraft(
  {measure, amount}: Segment,
  unit: Unit,
): ExtentDraft {
  const defaults = {
    duration: createDurationText(DEFAULT_DURATION_SEC),
    meters: String(DEFAULT_DISTANCE_M),
    units: '1',
  };
  if (measure === 'time') {
    return {
      ...defaults,
      mode: 'duration',
      duration: createDurationText(amount),
    };
  }
  return Number.isInteger(amount)
    ? {...defaults, mode: 'meters', meters: String(amount)}
    : {...defaults, mode: 'units', units: createUnitsText(amount, unit)};
}

export function createSegmentDraft(segment: Segment, unit: Unit): SegmentDraft {
  const {kind, targetPaceSec} = segment;
  return {
    kind,
    extent: createExtentDraft(segment, unit),
    targetPace:
      targetPaceSec === null ? null : createDurationText(targetPaceSec),
  };
}

function parseAmount(extent: ExtentDraft, unit: Unit): number {
  switch (extent.mode) {
    case 'duration':
      return parseDurationSec(extent.duration);
    case 'meters':
      return parseDecimal(extent.meters);
    case 'units':
      return parseDecimal(extent.units) * METERS_PER_UNIT[unit];
  }
}

function createSegmentSchema(unit: Unit): z.ZodType<Segment, SegmentDraft> {
  const {segmentSec, segmentM} = LIMITS;
  const extentSchema = z
    .custom<ExtentDraft>()
    .transform((extent): Pick<Segment, 'measure' | 'amount'> => ({
      measure: extent.mode === 'duration' ? 'time' : 'distance',
      amount: parseAmount(extent, unit),
    }))
    .refine(
      ({measure, amount}) =>
        measure !== 'time' || isInRange(amount, segmentSec),
      `Enter a time from ${segmentSec.min} seconds to ${segmentSec.max / 60} minutes.`,
    )
    .refine(
      ({measure, amount}) =>
        measure !== 'distance' || isInRange(amount, segmentM),
      `Enter a distance from ${segmentM.min} m to ${formatSegmentDistance(segmentM.max, 'km')}.`,
    );
  return z
    .object({
      kind: z.enum(SEGMENT_KINDS),
      extent: extentSchema,
      targetPace: paceSchema.nullable(),
    })
    .transform(({kind, extent, targetPace}) => ({
      kind,
      ...extent,
      targetPaceSec: targetPace,
    }));
}

export const SEGMENT_SCHEMAS = {
  km: createSegmentSchema('km'),
  mi: createSegmentSchema('mi'),
};
