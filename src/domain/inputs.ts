import {z} from 'zod';
import {formatPace, padTwoDigits} from './format';
import {isInRange, LIMITS, type Range} from './limits';

/** A duration or a pace as typed into two fields. */
export interface DurationText {
  minutes: string;
  seconds: string;
}

export function createDurationText(durationSec: number): DurationText {
  return {
    minutes: String(Math.floor(durationSec / 60)),
    seconds: padTwoDigits(durationSec % 60),
  };
}

/** Returns NaN unless `text` is a whole number. */
export function parseInteger(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Accepts a comma or a point as the separator. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText)
    ? Number(normalizedText)
    : NaN;
}

/** An empty field counts as 0, and `seconds` may exceed 59. */
export function parseDurationSec({minutes, seconds}: DurationText): number {
  return (
    parseInteger(minutes.trim() || '0') * 60 +
    parseInteger(seconds.trim() || '0')
  );
}

/** Returns a schema that parses typed input to a number within `range`. */
export function createNumberSchema<Input>(
  parseInput: (input: Input) => number,
  range: Range,
  message: string,
): z.ZodType<number, Input> {
  return z
    .custom<Input>()
    .transform(input => parseInput(input))
    .refine(value => isInRange(value, range), message);
}

export const paceSchema = z
  .custom<DurationText>()
  .refine(
    ({seconds}) => !(parseInteger(seconds) > 59),
    'Seconds go from 00 to 59.',
  )
  .pipe(
    createNumberSchema(
      parseDurationSec,
      LIMITS.paceSec,
      `Enter a pace from ${formatPace(LIMITS.paceSec.min)} to ${formatPace(LIMITS.paceSec.max)}.`,
    ),
  );

export const nameSchema = z
  .string()
  .trim()
  .min(LIMITS.nameLength.min, 'Enter a name.')
  .refine(
    // Counts code points: `length` would count an emoji twice.
    name => Array.from(name).length <= LIMITS.nameLength.max,
    `Keep the name to ${LIMITS.nameLength.max} characters.`,
  );

export const activityTextSchema = z.object({
  name: nameSchema,
  notes: z.string(),
});
export type ActivityText = z.infer<typeof activityTextSchema>;
