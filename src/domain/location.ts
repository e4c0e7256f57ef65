export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationPoint extends Coordinates {
  /** Time of the fix on the monotonic clock. */
  timestampMs: number;
  accuracyM: number;
  /** The speed that the phone reports, or null when it is unknown. */
  speedMps: number | null;
}

/** An accepted point, with the run's totals at that point. */
export interface TrackPoint extends LocationPoint {
  movingSec: number;
  distanceM: number;
}
