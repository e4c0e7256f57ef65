import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocationAccess} from '../services/permissions';

interface LocationAccessState {
  foreground: LocationAccess;
  canTrackInBackground: boolean;
}

/** Access is read before each use. Until then there is no problem to show. */
const initialState: LocationAccessState = {
  foreground: 'granted',
  canTrackInBackground: true,
};

export const locationAccessSlice = createSlice({
  name: 'locationAccess',
  initialState,
  reducers: {
    updateLocationAccess: (
      state,
      {payload}: PayloadAction<Partial<LocationAccessState>>,
    ) => ({...state, ...payload}),
  },
});

export const {updateLocationAccess} = locationAccessSlice.actions;
