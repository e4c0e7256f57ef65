import type {Cue} from '../domain/cues/cue';
import type {RunUpdate} from '../domain/run/runState';
import {refreshLocationAccess} from '../store/locationAccessThunks';
import {queries} from '../store/queries';
import {closeRecording, updateRecording} from '../store/recordingSlice';
import {clearRun, finishRun, resumeRun} from '../store/runSlice';
import {selectRunPhase} from '../store/selectors';
import {observeStore} from './observeStore';
import {createRunRecorder, type RunRecorder} from './runRecorder';
import type {TaskContext} from './taskContext';

const STORAGE_FAILURE_CUE: Cue = {
  kind: 'storageFailure',
  text: 'Your run is not being saved. Still coaching, and trying again.',
};

export interface RecordingTask {
  /** Has no effect without location access, which the screen then explains. */
  resumeInterruptedRun(): Promise<void>;
  /** Finishes the run if needed. After a rejection the run is kept, for a retry. */
  saveRun(activityId: string): Promise<void>;
  discardRun(activityId: string): Promise<void>;
}

/** Sends each update of the run to the database and the voice, until it is saved or discarded. */
export function startRecordingTask({
  store,
  database,
  clock,
  device,
  cueQueue,
}: TaskContext): RecordingTask {
  const {dispatch, getState} = store;
  let recorder: RunRecorder | null = null;
  let hasAnnouncedFailure = false;

  const getPhase = () => selectRunPhase(getState());
  const isCurrentRun = (activityId: string) =>
    getState().recording?.header.id === activityId;

  function handleWriteResult(isSuccess: boolean): void {
    const isWriteFailing = !isSuccess;
    if (isWriteFailing === getState().recording?.isWriteFailing) {
      return;
    }
    dispatch(updateRecording({isWriteFailing}));
    if (isSuccess) {
      // The summary's chart may have been read while points were unwritten.
      dispatch(queries.util.invalidateTags(['Activities']));
    } else if (!hasAnnouncedFailure && getPhase() === 'live') {
      hasAnnouncedFailure = true;
      cueQueue.enqueue([STORAGE_FAILURE_CUE]);
    }
  }

  function handleRunUpdate(update: RunUpdate | null): void {
    const header = getState().recording?.header;
    if (!update || !header) {
      return;
    }
    recorder ??= createRunRecorder({
      database,
      clock,
      header,
      onWriteResult: handleWriteResult,
    });
    recorder.recordUpdate(update);
    if (update.run.status === 'finished') {
      cueQueue.clear();
    } else {
      cueQueue.enqueue(update.cues);
    }
  }

  function closeRun(): void {
    recorder = null;
    hasAnnouncedFailure = false;
    dispatch(queries.util.invalidateTags(['Activities']));
    dispatch(closeRecording());
    dispatch(clearRun());
  }

  observeStore(store, state => state.run, handleRunUpdate);

  return {
    async resumeInterruptedRun() {
      const access = await dispatch(refreshLocationAccess());
      if (
        access === 'granted' &&
        device.isAppVisible() &&
        getPhase() === 'interrupted'
      ) {
        dispatch(resumeRun(clock.getMonotonicMs()));
        dispatch(updateRecording({isInterrupted: false}));
      }
    },
    async saveRun(activityId) {
      if (isCurrentRun(activityId)) {
        dispatch(finishRun(clock.getMonotonicMs()));
        await recorder?.save();
        closeRun();
      }
    },
    async discardRun(activityId) {
      if (isCurrentRun(activityId)) {
        await recorder?.discard();
        closeRun();
      }
    },
  };
}
