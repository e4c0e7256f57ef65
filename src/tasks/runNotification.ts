import {
  formatDistance,
  formatElapsedTime,
  formatPaceWithUnit,
} from '../domain/format';
import type {RunStatus} from '../domain/run/runState';
import type {RunNotification} from '../services/foregroundService';
import {selectRunView} from '../store/selectors';
import type {RootState} from '../store/store';

const TITLES: Record<RunStatus, string> = {
  running: 'Running',
  autoPaused: 'Auto-paused',
  paused: 'Paused',
  finished: 'Finished',
};

export function createRunNotification(state: RootState): RunNotification {
  const view = selectRunView(state);
  if (!state.run || !view) {
    return {
      title: 'Getting ready to run',
      body:
        state.preRun?.status === 'waiting'
          ? 'GPS is on. Open Evenstride to start.'
          : 'Your run starts as soon as GPS is ready.',
      action: null,
    };
  }
  const {unit} = state.run.run.workout;
  return {
    title: TITLES[view.status],
    body: [
      `${formatDistance(view.distanceM, unit)} ${unit}`,
      formatElapsedTime(view.movingSec),
      formatPaceWithUnit(view.currentPaceSec, unit),
    ].join(' · '),
    action: view.status === 'paused' ? 'resume' : 'pause',
  };
}
