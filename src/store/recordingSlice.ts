import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ActivityHeader} from '../domain/recordedActivity';

/** What the app holds about the current run, besides the engine's state. */
interface Recording {
  header: ActivityHeader;
  /** True from the recovery of a killed run until the runner resumes it. */
  isInterrupted: boolean;
  isLocked: boolean;
  isWriteFailing: boolean;
}

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: null as Recording | null,
  reducers: {
    openRecording: (
      _,
      {payload}: PayloadAction<Pick<Recording, 'header' | 'isInterrupted'>>,
    ) => ({
      ...payload,
      isLocked: false,
      isWriteFailing: false,
    }),
    updateRecording: (state, {payload}: PayloadAction<Partial<Recording>>) =>
      state && {...state, ...payload},
    closeRecording: () => null,
  },
});

export const {openRecording, updateRecording, closeRecording} =
  recordingSlice.actions;
