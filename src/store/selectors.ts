import {createSelector} from '@reduxjs/toolkit';
import type {ActivityReport} from '../domain/activity';
import {createActivity} from '../domain/recordedActivity';
import {getRunView} from '../domain/run/runView';
import type {Unit} from '../domain/units';
import type {PreRunStatus} from './preRunSlice';
import type {RootState} from './store';

export type RunPhase = 'idle' | 'preRun' | 'live' | 'interrupted' | 'finished';

const TRACKING_PRE_RUN_STATUSES: PreRunStatus[] = [
  'searching',
  'countdown',
  'waiting',
];

export function selectUnit(state: RootState): Unit {
  return state.profile.unit;
}

export function selectRunPhase({run, recording, preRun}: RootState): RunPhase {
  if (!run || !recording) {
    return preRun ? 'preRun' : 'idle';
  }
  if (run.run.status === 'finished') {
    return 'finished';
  }
  return recording.isInterrupted ? 'interrupted' : 'live';
}

/** True while the location watch, the timer and the foreground service must run. */
export function selectIsTracking(state: RootState): boolean {
  return (
    selectRunPhase(state) === 'live' ||
    (state.preRun !== null &&
      TRACKING_PRE_RUN_STATUSES.includes(state.preRun.status))
  );
}

const selectRun = (state: RootState) => state.run?.run;
const selectActivityHeader = (state: RootState) => state.recording?.header;

export const selectRunView = createSelector([selectRun], run =>
  run ? getRunView(run) : null,
);

export const selectRunReport = createSelector(
  [selectRun, selectActivityHeader],
  (run, header): ActivityReport | null =>
    run && header
      ? {
          activity: createActivity(header, run),
          splits: run.splits,
          segmentResults: run.segmentResults,
        }
      : null,
);
