import type {LocationPoint} from '../location';

export const PACE_WINDOW_MS = 30_000;

/** An accepted point, with the run's distance at that point. */
export interface Sample extends LocationPoint {
  distanceM: number;
}

/** Keeps one sample at or before the window's start, for interpolation. */
export function appendSample(samples: Sample[], sample: Sample): Sample[] {
  const windowStartMs = sample.timestampMs - PACE_WINDOW_MS;
  const allSamples = [...samples, sample];
  const firstInsideIndex = allSamples.findIndex(
    ({timestampMs}) => timestampMs > windowStartMs,
  );
  return allSamples.slice(Math.max(0, firstInsideIndex - 1));
}

/** Clamps `timestampMs` to the span of `samples`. Returns 0 when it is empty. */
export function interpolateDistanceM(
  samples: Sample[],
  timestampMs: number,
): number {
  const toIndex = samples.findIndex(sample => sample.timestampMs > timestampMs);
  const from = samples[toIndex - 1];
  const to = samples[toIndex];
  if (!from || !to) {
    return (to ?? samples.at(-1))?.distanceM ?? 0;
  }
  const fraction =
    (timestampMs - from.timestampMs) / (to.timestampMs - from.timestampMs);
  return from.distanceM + fraction * (to.distanceM - from.distanceM);
}

/** Returns when `distanceM` was first reached, or null if it has not been. */
export function interpolateTimestampMs(
  samples: Sample[],
  distanceM: number,
): number | null {
  const toIndex = samples.findIndex(sample => sample.distanceM >= distanceM);
  const from = samples[toIndex - 1];
  const to = samples[toIndex];
  if (!from || !to) {
    return to?.timestampMs ?? null;
  }
  const fraction =
    (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return Math.round(
    from.timestampMs + fraction * (to.timestampMs - from.timestampMs),
  );
}
