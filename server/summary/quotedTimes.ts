import {UNITS, type Unit} from '../../src/domain/units';
import {replaceNumberWords} from './numberWords';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** "6:05", "1:02:03" or "6'05". */
const CLOCK_TIME = String.raw`\d+(?:[:'’′]\d\d){1,2}`;
/** A lone "m" means minutes only before seconds ("6m05s"); "400m" is meters. */
const TIME_UNIT = String.raw`(?:hours?|hrs?|h|minutes?|mins?|m(?= ?\d+ ?s\b)|seconds?|secs?|s)(?![a-z])`;
const TIME_PART = `(${NUMBER})[ -]?(${TIME_UNIT})`;
/** "12 sec", "30-minute" or "6 minutes and 5 seconds". */
const WORDED_TIME = `${TIME_PART}(?:(?: and)? ?${TIME_PART})*`;
const PER = ' ?(?:/|per) ?';
/** The "5.45" of "5.45/km", read as minutes. */
const DECIMAL_PACE = String.raw`${NUMBER}(?=${PER}(?:km|kilomet|mi\b|mile))`;
const PACE_UNIT = String.raw`["”″]?(?: ?min(?:ute)?s?)?${PER}(?:(?<km>km|kilomet(?:er|re))|(?<mi>mile|mi))\b`;

const TIME_PART_PATTERN = new RegExp(TIME_PART, 'g');
const QUOTED_TIME_PATTERN = new RegExp(
  `(?:(?<clock>${CLOCK_TIME})|(?<worded>${WORDED_TIME})|(?<decimal>${DECIMAL_PACE}))(?:${PACE_UNIT})?`,
  'g',
);

type MatchGroups = Partial<
  Record<'clock' | 'worded' | 'decimal' | Unit, string>
>;

interface QuotedTime {
  text: string;
  sec: number;
  /** Undefined unless the text says "per km" or "per mile". */
  unit: Unit | undefined;
}

function getUnitSec(timeUnit: string): number {
  if (timeUnit.startsWith('h')) {
    return 3600;
  }
  return timeUnit.startsWith('m') ? 60 : 1;
}

function parseSeconds({clock, worded, decimal}: MatchGroups): number {
  if (clock !== undefined) {
    return clock.split(/\D/).reduce((sec, part) => sec * 60 + Number(part), 0);
  }
  if (worded !== undefined) {
    return [...worded.matchAll(TIME_PART_PATTERN)].reduce(
      (sec, [, count, timeUnit = '']) =>
        sec + Number(count) * getUnitSec(timeUnit),
      0,
    );
  }
  return Number(decimal) * 60;
}

function extractTimes(text: string): QuotedTime[] {
  const normalizedText = replaceNumberWords(
    text
      .toLowerCase()
      .replace(/\p{Space_Separator}+/gu, ' ')
      .replace(/\p{Dash}/gu, '-'),
  );
  return [...normalizedText.matchAll(QUOTED_TIME_PATTERN)].map(match => {
    const groups: MatchGroups = match.groups ?? {};
    return {
      text: match[0],
      sec: Math.round(parseSeconds(groups)),
      unit: UNITS.find(unit => groups[unit] !== undefined),
    };
  });
}

/**
 * Returns the paces and times in `summary` that `factsText` does not contain.
 * Values are compared in seconds, so "6 minutes 5 seconds" equals "6:05".
 */
export function findUnsupportedTimes(
  summary: string,
  factsText: string,
): string[] {
  const factTimes = extractTimes(factsText);
  const isSupported = ({sec, unit}: QuotedTime) =>
    factTimes.some(
      fact => fact.sec === sec && (unit === undefined || unit === fact.unit),
    );
  return extractTimes(summary)
    .filter(time => !isSupported(time))
    .map(time => time.text);
}
