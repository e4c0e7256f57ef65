import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Workout} from '../domain/plans/workout';

export type PreRunStatus =
  'needsAccess' | 'searching' | 'countdown' | 'waiting' | 'timedOut';

export interface PreRun {
  /** Null for a quick run. */
  planId: string | null;
  workout: Workout;
  status: PreRunStatus;
  /** Accuracy of the latest fresh point, or null before the first one. */
  accuracyM: number | null;
  countdownSec: number;
  isSpeechAvailable: boolean;
}

export const preRunSlice = createSlice({
  name: 'preRun',
  initialState: null as PreRun | null,
  reducers: {
    openPreRun: (
      _,
      {payload}: PayloadAction<Pick<PreRun, 'planId' | 'workout'>>,
    ): PreRun => ({
      ...payload,
      status: 'needsAccess',
      accuracyM: null,
      countdownSec: 0,
      isSpeechAvailable: true,
    }),
    updatePreRun: (state, {payload}: PayloadAction<Partial<PreRun>>) =>
      state && {...state, ...payload},
    closePreRun: () => null,
  },
});

export const {openPreRun, updatePreRun, closePreRun} = preRunSlice.actions;
