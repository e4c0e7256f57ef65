export const UNITS = ['km', 'mi'] as const;
export type Unit = (typeof UNITS)[number];

export const METERS_PER_UNIT: Record<Unit, number> = {km: 1000, mi: 1609.344};

/** Returns seconds per `unit`, or 0 ("no pace") when `distanceM` is 0. */
export function calculatePaceSec(
  durationSec: number,
  distanceM: number,
  unit: Unit,
): number {
  return distanceM > 0 ? durationSec / (distanceM / METERS_PER_UNIT[unit]) : 0;
}

/** Converts a pace or a tolerance, rounded to whole seconds per `toUnit`. */
export function convertPaceSec(
  paceSec: number,
  fromUnit: Unit,
  toUnit: Unit,
): number {
  return Math.round(
    (paceSec * METERS_PER_UNIT[toUnit]) / METERS_PER_UNIT[fromUnit],
  );
}

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

/** Returns the unit of road distances in the region of a BCP 47 `locale`. */
export function getLocaleUnit(locale: string): Unit {
  const subtags = locale.split('-');
  return MILE_REGIONS.some(region => subtags.includes(region)) ? 'mi' : 'km';
}
