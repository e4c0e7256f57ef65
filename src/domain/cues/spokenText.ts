import {formatCount, isReportablePace, splitDuration} from '../format';
import {METERS_PER_UNIT, type Unit} from '../units';

const UNIT_NOUNS: Record<Unit, string> = {km: 'kilometer', mi: 'mile'};

/** Returns, for example, "1 hour 5 seconds". Parts that are 0 are omitted. */
export function describeDuration(durationSec: number): string {
  const {hours, minutes, seconds} = splitDuration(durationSec);
  const parts = Object.entries({hour: hours, minute: minutes, second: seconds})
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return parts.length > 0 ? parts.join(' ') : formatCount(0, 'second');
}

/** Returns, for example, "5 minutes 3 seconds per mile", or "no pace". */
export function describePace(paceSec: number | null, unit: Unit): string {
  return isReportablePace(paceSec)
    ? `${describeDuration(paceSec)} per ${UNIT_NOUNS[unit]}`
    : 'no pace';
}

export function describeMeters(distanceM: number): string {
  return formatCount(Math.round(distanceM), 'meter');
}

/** Uses at most two decimals, and meters under one kilometer. */
export function describeDistance(distanceM: number, unit: Unit): string {
  if (unit === 'km' && Math.round(distanceM) < METERS_PER_UNIT.km) {
    return describeMeters(distanceM);
  }
  const unitCount = Number((distanceM / METERS_PER_UNIT[unit]).toFixed(2));
  return formatCount(unitCount, UNIT_NOUNS[unit]);
}
