import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type LaunchStatus = 'idle' | 'loading' | 'ready' | 'failed';

export const launchSlice = createSlice({
  name: 'launch',
  initialState: 'idle' as LaunchStatus,
  reducers: {
    setLaunchStatus: (_, {payload}: PayloadAction<LaunchStatus>) => payload,
  },
});

export const {setLaunchStatus} = launchSlice.actions;
