import type {SegmentResult} from '../../../src/domain/activity';
import type {SummaryRequest} from '../../../src/domain/summaryRequest';
import {METERS_PER_UNIT, type Unit} from '../../../src/domain/units';

type UnorderedResult = Omit<SegmentResult, 'order'>;

/** Returns a run with one full split per entry of `pacesSec`. */
export function createSteadyRun(
  pacesSec: number[],
  unit: Unit = 'km',
): SummaryRequest {
  return {
    type: 'steady',
    distanceM: pacesSec.length * METERS_PER_UNIT[unit],
    movingSec: pacesSec.reduce((sum, paceSec) => sum + paceSec, 0),
    offPaceCues: 1,
    splits: pacesSec.map((paceSec, index) => ({
      index: index + 1,
      distanceM: METERS_PER_UNIT[unit],
      sec: paceSec,
      paceSec,
    })),
    segmentResults: [],
  };
}

/** Returns a 400 m work segment. Paces are per kilometer. */
export function createWorkResult(
  avgPaceSec: number,
  targetPaceSec: number | null,
): UnorderedResult {
  return {
    kind: 'work',
    sec: Math.round(avgPaceSec * 0.4),
    distanceM: 400,
    avgPaceSec,
    targetPaceSec,
    inRangePct: targetPaceSec === null ? 0 : 80,
  };
}

export function createIntervalRun(results: UnorderedResult[]): SummaryRequest {
  return {
    type: 'interval',
    distanceM: results.reduce((sum, result) => sum + result.distanceM, 0),
    movingSec: results.reduce((sum, result) => sum + result.sec, 0),
    offPaceCues: 0,
    splits: [],
    segmentResults: results.map((result, index) => ({
      order: index + 1,
      ...result,
    })),
  };
}

/** Returns 100 miles with 600 segments, with full-length fractions. */
export function createHundredMileRun(): SummaryRequest {
  const run = createSteadyRun(Array(100).fill(720), 'mi');
  const {segmentResults} = createIntervalRun(
    Array(600).fill({
      kind: 'work',
      sec: 120,
      distanceM: 268.22399999999993,
      avgPaceSec: 720,
      targetPaceSec: 1000,
      inRangePct: 100 / 3,
    }),
  );
  return {...run, type: 'interval', segmentResults};
}
