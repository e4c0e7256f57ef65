import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {createDefaultProfile, type Profile} from '../domain/profile';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: createDefaultProfile('km'),
  reducers: {
    setProfile: (_, {payload}: PayloadAction<Profile>) => payload,
  },
});

export const {setProfile} = profileSlice.actions;
