import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {LocationPoint} from '../domain/location';
import type {Workout} from '../domain/plans/workout';
import {applyRunEvent, type RunEvent, startRun} from '../domain/run/runEngine';
import type {RunState, RunUpdate} from '../domain/run/runState';

type RunSliceState = RunUpdate | null;

/** Passes the plain state to the engine: reading through a draft is slow. */
function reduceEvent(state: RunSliceState, event: RunEvent): RunSliceState {
  return state && applyRunEvent((original(state) ?? state).run, event);
}

/** The payload of the reducer's action is the monotonic time in milliseconds. */
function createTimedReducer(type: Extract<RunEvent, {nowMs: number}>['type']) {
  return (state: RunSliceState, {payload}: PayloadAction<number>) =>
    reduceEvent(state, {type, nowMs: payload});
}

/** Every action replaces `cues` and `trackPoints`, so a subscriber sees each once. */
export const runSlice = createSlice({
  name: 'run',
  initialState: null as RunSliceState,
  reducers: {
    beginRun: (
      _state,
      {payload}: PayloadAction<{workout: Workout; nowMs: number}>,
    ) => startRun(payload.workout, payload.nowMs),
    recordLocation: (state, {payload}: PayloadAction<LocationPoint>) =>
      reduceEvent(state, {type: 'location', point: payload}),
    advanceClock: createTimedReducer('tick'),
    pauseRun: createTimedReducer('pause'),
    resumeRun: createTimedReducer('resume'),
    skipSegment: createTimedReducer('skipSegment'),
    finishRun: createTimedReducer('finish'),
    recoverRun: (
      _state,
      {payload}: PayloadAction<{run: RunState; nowMs: number}>,
    ) => applyRunEvent(payload.run, {type: 'recover', nowMs: payload.nowMs}),
    dropPaceCue: state => reduceEvent(state, {type: 'dropPaceCue'}),
    clearRun: () => null,
  },
});

export const {
  beginRun,
  recordLocation,
  advanceClock,
  pauseRun,
  resumeRun,
  skipSegment,
  finishRun,
  recoverRun,
  dropPaceCue,
  clearRun,
} = runSlice.actions;
