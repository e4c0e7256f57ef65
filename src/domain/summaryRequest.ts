import type {Activity, SegmentResult, Split} from './activity';
import type {PlanType} from './plans/plan';

/** The body of `POST /v1/summaries`: all run data that leaves the phone. */
export interface SummaryRequest {
  type: PlanType;
  distanceM: number;
  movingSec: number;
  offPaceCues: number;
  splits: Split[];
  segmentResults: SegmentResult[];
}

/** Copies each field by name, so extra fields of a database row are omitted. */
export function createSummaryRequest(
  activity: Activity,
  splits: Split[],
  segmentResults: SegmentResult[],
): SummaryRequest {
  return {
    type: activity.type,
    distanceM: activity.distanceM,
    movingSec: activity.movingSec,
    offPaceCues: activity.offPaceCues,
    splits: splits.map(split => ({
      index: split.index,
      distanceM: split.distanceM,
      sec: split.sec,
      paceSec: split.paceSec,
    })),
    segmentResults: segmentResults.map(result => ({
      order: result.order,
      kind: result.kind,
      sec: result.sec,
      distanceM: result.distanceM,
      avgPaceSec: result.avgPaceSec,
      targetPaceSec: result.targetPaceSec,
      inRangePct: result.inRangePct,
    })),
  };
}
