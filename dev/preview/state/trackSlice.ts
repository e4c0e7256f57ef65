import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocationPoint} from '../../../src/domain/location';

export interface TrackPlayback {
  fileName: string;
  /** Timestamps count from the first point. */
  points: LocationPoint[];
  playedCount: number;
  elapsedMs: number;
}

export const trackSlice = createSlice({
  name: 'track',
  initialState: null as TrackPlayback | null,
  reducers: {
    loadTrack(
      _state,
      {payload}: PayloadAction<Pick<TrackPlayback, 'fileName' | 'points'>>,
    ) {
      const startMs = payload.points[0]?.timestampMs ?? 0;
      const points = payload.points.map(point => ({
        ...point,
        timestampMs: point.timestampMs - startMs,
      }));
      return {fileName: payload.fileName, points, playedCount: 0, elapsedMs: 0};
    },
    seekTrack: (
      state,
      {
        payload,
      }: PayloadAction<Pick<TrackPlayback, 'playedCount' | 'elapsedMs'>>,
    ) => state && {...state, ...payload},
    removeTrack: () => null,
  },
});

export const {loadTrack, seekTrack, removeTrack} = trackSlice.actions;
