import {createDatabase} from './database/database';
import {createOrderedStorage} from './database/orderedStorage';
import type {Services} from './services/services';
import {dropPaceCue} from './store/runSlice';
import {type AppStore, createStore} from './store/store';
import {loadStoredData} from './store/storedDataThunks';
import {createCueQueue, type CueQueue} from './tasks/cueQueue';
import {createPreRunTask, type PreRunTask} from './tasks/preRunTask';
import {type RecordingTask, startRecordingTask} from './tasks/recordingTask';
import {startRefreshTask} from './tasks/refreshTask';
import {startTrackingTask} from './tasks/trackingTask';

/** The part of the app that lives as long as the process, with or without React. */
export interface Runtime {
  services: Services;
  store: AppStore;
  cueQueue: CueQueue;
  preRunTask: PreRunTask;
  recordingTask: RecordingTask;
}

export function startRuntime(services: Services): Runtime {
  const dependencies = {
    ...services,
    database: createDatabase(services.sqlDriver),
    keyValueStorage: createOrderedStorage(services.keyValueStorage),
    activeSummaryRequests: new Set<string>(),
  };
  const store = createStore(dependencies);
  const cueQueue = createCueQueue({
    ...services,
    getSettings: () => store.getState().profile,
    onPaceCueDropped: () => store.dispatch(dropPaceCue()),
  });

  const context = {...dependencies, store, cueQueue};
  const recordingTask = startRecordingTask(context);
  const preRunTask = createPreRunTask(context);
  startTrackingTask(context, preRunTask);
  startRefreshTask(context, preRunTask);
  void store.dispatch(loadStoredData());

  return {services, store, cueQueue, preRunTask, recordingTask};
}
