export type PaceBand = 'inRange' | 'slow' | 'fast';

/** The time that had both a target and a pace, and the part of it in range. */
export interface BandTime {
  totalMs: number;
  inRangeMs: number;
}

export const ZERO_BAND_TIME: BandTime = {totalMs: 0, inRangeMs: 0};

/** Compares whole seconds, so that the band agrees with the pace as shown. */
export function getPaceBand(
  paceSec: number,
  targetPaceSec: number,
  toleranceSec: number,
): PaceBand {
  const offsetSec = Math.round(paceSec) - targetPaceSec;
  if (Math.abs(offsetSec) <= toleranceSec) {
    return 'inRange';
  }
  return offsetSec > 0 ? 'slow' : 'fast';
}

export function addBandTime(
  {totalMs, inRangeMs}: BandTime,
  band: PaceBand,
  durationMs: number,
): BandTime {
  return {
    totalMs: totalMs + durationMs,
    inRangeMs: inRangeMs + (band === 'inRange' ? durationMs : 0),
  };
}

export function calculateInRangePct({totalMs, inRangeMs}: BandTime): number {
  return totalMs > 0 ? (inRangeMs / totalMs) * 100 : 0;
}
