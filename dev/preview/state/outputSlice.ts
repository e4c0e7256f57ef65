import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Confirmation} from '../../../src/services/dialogs';
import type {RunNotification} from '../../../src/services/foregroundService';

export interface CueLogEntry {
  wallMs: number;
  text: string;
}

export interface PendingConfirmation extends Confirmation {
  onResult(isConfirmed: boolean): void;
}

/** What the app has asked the phone to play or display. */
interface Output {
  cueLog: CueLogEntry[];
  notification: RunNotification | null;
  confirmation: PendingConfirmation | null;
}

const INITIAL_OUTPUT: Output = {
  cueLog: [],
  notification: null,
  confirmation: null,
};

export const outputSlice = createSlice({
  name: 'output',
  initialState: INITIAL_OUTPUT,
  reducers: {
    logCue(state, {payload}: PayloadAction<CueLogEntry>) {
      state.cueLog.push(payload);
    },
    updateOutput: (state, {payload}: PayloadAction<Partial<Output>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {logCue, updateOutput} = outputSlice.actions;
