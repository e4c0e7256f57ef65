import type {Activity, ActivityState} from './activity';
import type {RunState, RunStatus} from './run/runState';
import {getRunTotals} from './run/runTotals';

/** The fields of an activity that the run engine does not know. */
export type ActivityHeader = Pick<
  Activity,
  'id' | 'planId' | 'name' | 'startedAtMs' | 'endedAtMs' | 'utcOffsetMinutes'
>;

const ACTIVITY_STATES: Record<RunStatus, ActivityState> = {
  running: 'recording',
  autoPaused: 'recording',
  paused: 'paused',
  finished: 'finished',
};

export function createActivity(
  header: ActivityHeader,
  run: RunState,
): Activity {
  const {type, unit, targetPaceSec, toleranceSec} = run.workout;
  return {
    ...header,
    ...getRunTotals(run),
    type,
    unit,
    targetPaceSec,
    toleranceSec,
    notes: '',
    state: ACTIVITY_STATES[run.status],
  };
}
