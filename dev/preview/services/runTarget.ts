import {selectRunPhase, selectRunView} from '../../../src/store/selectors';
import type {RootState} from '../../../src/store/store';
import type {RunTarget} from '../../simulation/paceScript';

/** Applied to the plan's pace during a segment without a target. */
const JOG_PACE_FACTOR = 1.25;

/** Returns what a runner would read on Live run, or null without a live run. */
export function selectRunTarget(state: RootState): RunTarget | null {
  if (!state.run || selectRunPhase(state) !== 'live') {
    return null;
  }
  const {unit, targetPaceSec, toleranceSec} = state.run.run.workout;
  const paceSec =
    selectRunView(state)?.targetPaceSec ?? targetPaceSec * JOG_PACE_FACTOR;
  return {unit, paceSec, toleranceSec};
}
