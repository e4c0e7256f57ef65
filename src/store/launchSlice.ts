import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type LaunchStatus = 'loading' | 'ready' | 'failed';

export const launchSlice = createSlice({
  name: 'launch',
  initialState: 'loading' as LaunchStatus,
  reducers: {
    setLaunchStatus: (_, {payload}: PayloadAction<LaunchStatus>) => payload,
  },
});

export const {setLaunchStatus} = launchSlice.actions;
