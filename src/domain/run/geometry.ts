import type {Coordinates, LocationPoint} from '../location';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.latitude * RADIANS_PER_DEGREE;
  const toLatitude = to.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.longitude - from.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) *
      Math.cos(toLatitude) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function calculateIntervalSec(
  from: LocationPoint,
  to: LocationPoint,
): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

/** Returns the straight-line speed. `to` must be later than `from`. */
export function calculateSpeedMps(
  from: LocationPoint,
  to: LocationPoint,
): number {
  return calculateDistanceM(from, to) / calculateIntervalSec(from, to);
}
