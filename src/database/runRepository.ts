import type {Activity, SegmentResult, Split} from '../domain/activity';
import type {TrackPoint} from '../domain/location';
import type {RunState} from '../domain/run/runState';
import {loadActivityReport} from './activityRepository';
import type {Database} from './database';
import {buildInsert, buildUpdate} from './statements';

/** The current state of a run, and the rows added since the last write. */
export interface RunProgress {
  activity: Activity;
  run: RunState;
  /** `timestampMs` is wall time here. */
  newTrackPoints: TrackPoint[];
  newSplits: Split[];
  newSegmentResults: SegmentResult[];
}

export interface UnsavedRun {
  activity: Activity;
  run: RunState;
}

type Checkpoint = Omit<RunState, 'splits' | 'segmentResults'>;

/** Omits the arrays that grow, which have tables of their own. */
function serializeCheckpoint(run: RunState): string {
  return JSON.stringify({...run, splits: undefined, segmentResults: undefined});
}

/** Appends the new rows and replaces the checkpoint, in one transaction. */
export function writeRunProgress(
  database: Database,
  progress: RunProgress,
): Promise<void> {
  const {id: activityId, ...activityFields} = progress.activity;
  const json = serializeCheckpoint(progress.run);
  return database.executeBatch([
    buildInsert('activities', progress.activity, 'IGNORE'),
    buildUpdate('activities', {id: activityId}, activityFields),
    ...progress.newTrackPoints.map(point =>
      buildInsert('trackPoints', {activityId, ...point}, 'IGNORE'),
    ),
    ...progress.newSplits.map(split =>
      buildInsert('splits', {activityId, ...split}, 'IGNORE'),
    ),
    ...progress.newSegmentResults.map(result =>
      buildInsert('segmentResults', {activityId, ...result}, 'IGNORE'),
    ),
    buildInsert('runCheckpoints', {activityId, json}, 'REPLACE'),
  ]);
}

export function markRunSaved(
  database: Database,
  activityId: string,
): Promise<void> {
  return database.executeBatch([
    buildUpdate('activities', {id: activityId}, {state: 'saved'}),
    ['DELETE FROM runCheckpoints WHERE activityId = ?', [activityId]],
  ]);
}

/** Returns the run that was neither saved nor discarded, if there is one. */
export async function loadUnsavedRun(
  database: Database,
): Promise<UnsavedRun | null> {
  const [row] = await database.query<{activityId: string; json: string}>(
    'SELECT activityId, json FROM runCheckpoints',
  );
  if (!row) {
    return null;
  }
  const {activity, splits, segmentResults} = await loadActivityReport(
    database,
    row.activityId,
  );
  const checkpoint: Checkpoint = JSON.parse(row.json);
  return {activity, run: {...checkpoint, splits, segmentResults}};
}
