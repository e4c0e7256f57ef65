import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Entitlement, NO_ENTITLEMENT} from '../domain/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    setEntitlement: (_, {payload}: PayloadAction<Entitlement>) => payload,
  },
});

export const {setEntitlement} = entitlementSlice.actions;
