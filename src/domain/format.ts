import {METERS_PER_UNIT, type Unit} from './units';

export const UNIT_LABELS: Record<Unit, string> = {
  km: 'Kilometers',
  mi: 'Miles',
};

const NO_PACE_TEXT = '--:--';
const MAX_REPORTABLE_PACE_SEC = 3599;

/** False for "no pace" (null or 0) and for the huge paces of a standstill. */
export function isReportablePace(paceSec: number | null): paceSec is number {
  return paceSec !== null && paceSec > 0 && paceSec <= MAX_REPORTABLE_PACE_SEC;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Rounds to whole seconds first, so 59.6 s becomes one minute. */
export function splitDuration(durationSec: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  const totalSec = Math.round(durationSec);
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

/** Returns "m:ss", or "h:mm:ss" from one hour. */
export function formatElapsedTime(durationSec: number): string {
  const {hours, minutes, seconds} = splitDuration(durationSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

export function formatPace(paceSec: number | null): string {
  return isReportablePace(paceSec) ? formatElapsedTime(paceSec) : NO_PACE_TEXT;
}

/** Returns the count of `unit` with two decimals and no unit label. */
export function formatDistance(distanceM: number, unit: Unit): string {
  return (distanceM / METERS_PER_UNIT[unit]).toFixed(2);
}

export function formatPaceWithUnit(paceSec: number | null, unit: Unit): string {
  return `${formatPace(paceSec)} /${unit}`;
}

/** Returns the distance without trailing zeros: "5 km", "3.11 mi". */
export function formatShortDistance(distanceM: number, unit: Unit): string {
  return `${Number(formatDistance(distanceM, unit))} ${unit}`;
}

/** Returns meters below one `unit` ("400 m"), and a count of `unit` from it. */
export function formatSegmentDistance(distanceM: number, unit: Unit): string {
  return distanceM < METERS_PER_UNIT[unit]
    ? `${Math.round(distanceM)} m`
    : formatShortDistance(distanceM, unit);
}

/** Returns "1 cue" or "2 cues". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
