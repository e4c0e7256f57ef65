import type {
  Activity,
  ActivityReport,
  SegmentResult,
  Split,
} from '../domain/activity';
import type {ActivityText} from '../domain/inputs';
import type {TrackSample} from '../domain/paceSeries';
import type {PlanType} from '../domain/plans/plan';
import type {TrendActivity} from '../domain/trends';
import type {Database} from './database';
import {buildUpdate} from './statements';

export type ActivityFilter = PlanType | 'all';

const FILTER_CONDITIONS: Record<ActivityFilter, string> = {
  all: "state = 'saved'",
  steady: "state = 'saved' AND type = 'steady'",
  interval: "state = 'saved' AND type = 'interval'",
};

/** Returns saved activities, newest first. */
export function loadActivities(
  database: Database,
  {
    filter,
    limit,
    offset,
  }: {filter: ActivityFilter; limit: number; offset: number},
): Promise<Activity[]> {
  return database.query(
    `SELECT * FROM activities WHERE ${FILTER_CONDITIONS[filter]}
     ORDER BY startedAtMs DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

export function loadTrendActivities(
  database: Database,
  filter: ActivityFilter,
  sinceMs: number,
): Promise<TrendActivity[]> {
  return database.query(
    `SELECT startedAtMs, utcOffsetMinutes, distanceM, avgPaceSec, unit FROM activities
     WHERE ${FILTER_CONDITIONS[filter]} AND startedAtMs >= ?`,
    [sinceMs],
  );
}

export async function loadActivityReport(
  database: Database,
  activityId: string,
): Promise<ActivityReport> {
  const [activity] = await database.query<Activity>(
    'SELECT * FROM activities WHERE id = ?',
    [activityId],
  );
  if (!activity) {
    throw new Error(`No activity has the ID ${activityId}`);
  }
  const splits = await database.query<Split>(
    `SELECT "index", distanceM, sec, paceSec FROM splits
     WHERE activityId = ? ORDER BY "index"`,
    [activityId],
  );
  const segmentResults = await database.query<SegmentResult>(
    `SELECT "order", kind, sec, distanceM, avgPaceSec, targetPaceSec, inRangePct
     FROM segmentResults WHERE activityId = ? ORDER BY "order"`,
    [activityId],
  );
  return {activity, splits, segmentResults};
}

/** Returns the first track point of each `bucketSec` of moving time. */
export function loadTrackSamples(
  database: Database,
  activityId: string,
  bucketSec: number,
): Promise<TrackSample[]> {
  // Android binds a SELECT parameter as text, hence the inner cast.
  return database.query(
    `SELECT MIN(movingSec) AS movingSec, MIN(distanceM) AS distanceM
     FROM trackPoints WHERE activityId = ?
     GROUP BY CAST(movingSec / CAST(? AS REAL) AS INTEGER) ORDER BY 1`,
    [activityId, bucketSec],
  );
}

export function writeActivityText(
  database: Database,
  activityId: string,
  {name, notes}: ActivityText,
): Promise<void> {
  return database.executeBatch([
    buildUpdate('activities', {id: activityId}, {name, notes}),
  ]);
}

/** Foreign keys cascade the deletion to every child row. */
export function deleteActivity(
  database: Database,
  activityId: string,
): Promise<void> {
  return database.executeBatch([
    ['DELETE FROM activities WHERE id = ?', [activityId]],
  ]);
}
