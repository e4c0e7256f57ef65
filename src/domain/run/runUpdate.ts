import type {Cue} from '../cues/cue';
import type {RunState, RunUpdate} from './runState';

export function createUpdate(run: RunState): RunUpdate {
  return {run, cues: [], trackPoints: []};
}

export function patchRun(
  update: RunUpdate,
  changes: Partial<RunState>,
): RunUpdate {
  return {...update, run: {...update.run, ...changes}};
}

export function addCue(update: RunUpdate, cue: Cue): RunUpdate {
  return {...update, cues: [...update.cues, cue]};
}
