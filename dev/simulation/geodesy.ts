import type {Coordinates} from '../../src/domain/location';
import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '../../src/domain/run/geometry';

export interface Pose extends Coordinates {
  /** Clockwise from north. */
  bearingDeg: number;
}

/** Follows a great circle for `distanceM`, which changes the bearing too. */
export function advancePose(pose: Pose, distanceM: number): Pose {
  if (distanceM === 0) {
    return pose;
  }
  const {sin, cos, atan2, hypot} = Math;
  const latitude = pose.latitude * RADIANS_PER_DEGREE;
  const bearing = pose.bearingDeg * RADIANS_PER_DEGREE;
  const arc = distanceM / EARTH_RADIUS_M;

  // The destination as a unit vector, with x on the meridian of `pose`.
  const x = cos(latitude) * cos(arc) - sin(latitude) * sin(arc) * cos(bearing);
  const y = sin(arc) * sin(bearing);
  const z = sin(latitude) * cos(arc) + cos(latitude) * sin(arc) * cos(bearing);
  const longitude = pose.longitude + atan2(y, x) / RADIANS_PER_DEGREE;
  const finalBearing = atan2(
    cos(latitude) * sin(bearing),
    cos(latitude) * cos(arc) * cos(bearing) - sin(latitude) * sin(arc),
  );
  return {
    latitude: atan2(z, hypot(x, y)) / RADIANS_PER_DEGREE,
    longitude: longitude - 360 * Math.round(longitude / 360),
    bearingDeg: finalBearing / RADIANS_PER_DEGREE,
  };
}

export function offsetCoordinates(
  origin: Coordinates,
  eastM: number,
  northM: number,
): Coordinates {
  const bearingDeg = Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
  const {latitude, longitude} = advancePose(
    {...origin, bearingDeg},
    Math.hypot(eastM, northM),
  );
  return {latitude, longitude};
}
