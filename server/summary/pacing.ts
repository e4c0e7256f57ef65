/** Paces count as equal within this share of the average pace. */
const EVEN_RATIO = 0.02;
const FAIRLY_EVEN_RATIO = 0.05;

/** A full split or a work segment. */
export interface Lap {
  /** Starts at 1. */
  index: number;
  distanceM: number;
  paceSec: number;
}

export interface Pacing {
  fastest: Lap;
  slowest: Lap;
  evenness: 'even' | 'fairly even' | 'uneven';
  firstHalfPaceSec: number;
  secondHalfPaceSec: number;
  /** The second half relative to the first. */
  trend: 'faster' | 'level' | 'slower';
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function sumDistanceM(laps: Lap[]): number {
  return sumValues(laps.map(lap => lap.distanceM));
}

export function calculateAveragePaceSec(laps: Lap[]): number {
  const weightedSum = sumValues(laps.map(lap => lap.paceSec * lap.distanceM));
  return Math.round(weightedSum / sumDistanceM(laps));
}

/** The lap that spans the midpoint counts in proportion. */
function calculateFirstHalfPaceSec(laps: Lap[]): number {
  const firstHalf: Lap[] = [];
  let remainingM = sumDistanceM(laps) / 2;
  for (const lap of laps) {
    const distanceM = Math.min(lap.distanceM, remainingM);
    firstHalf.push({...lap, distanceM});
    remainingM -= distanceM;
  }
  return calculateAveragePaceSec(firstHalf);
}

/** Uses the standard deviation, so one slow lap of a long run weighs little. */
function classifyEvenness(laps: Lap[]): Pacing['evenness'] {
  const averageSec = calculateAveragePaceSec(laps);
  const variance =
    sumValues(laps.map(lap => (lap.paceSec - averageSec) ** 2)) / laps.length;
  const variationRatio = Math.sqrt(variance) / averageSec;
  if (variationRatio <= EVEN_RATIO) {
    return 'even';
  }
  return variationRatio <= FAIRLY_EVEN_RATIO ? 'fairly even' : 'uneven';
}

function classifyTrend(firstSec: number, secondSec: number): Pacing['trend'] {
  if (Math.abs(secondSec - firstSec) <= firstSec * EVEN_RATIO) {
    return 'level';
  }
  return secondSec < firstSec ? 'faster' : 'slower';
}

/** Returns null for fewer than two laps. */
export function analyzePacing(laps: Lap[]): Pacing | null {
  const [fastest, ...slowerLaps] = laps.toSorted(
    (left, right) => left.paceSec - right.paceSec,
  );
  const slowest = slowerLaps.at(-1);
  if (fastest === undefined || slowest === undefined) {
    return null;
  }
  const firstHalfPaceSec = calculateFirstHalfPaceSec(laps);
  const secondHalfPaceSec = calculateFirstHalfPaceSec(laps.toReversed());
  return {
    fastest,
    slowest,
    evenness: classifyEvenness(laps),
    firstHalfPaceSec,
    secondHalfPaceSec,
    trend: classifyTrend(firstHalfPaceSec, secondHalfPaceSec),
  };
}
