import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {BillingMode} from '../../standIns/fakeBilling';
import {
  INITIAL_PERMISSION_STATE,
  type PermissionState,
} from '../../standIns/simulatedPermissions';
import type {SqlFaults} from '../../standIns/sqlFaults';

/** The values of the panel's controls. They survive a reload. */
export interface Settings extends PermissionState, SqlFaults {
  /** Seconds per the run's unit, or null to follow the pace script. */
  runnerPaceSec: number | null;
  isStandingStill: boolean;
  noiseScale: number;
  gpsSignal: 'good' | 'weak' | 'lost';
  timeScale: number;
  isSpeechEngineMissing: boolean;
  billingMode: BillingMode;
  summaryNetwork: 'online' | 'offline' | 'timeout' | 'serverError';
  frameSize: 'small' | 'medium' | 'large';
}

const DEFAULT_SETTINGS: Settings = {
  ...INITIAL_PERMISSION_STATE,
  isOpenFailing: false,
  isWriteFailing: false,
  runnerPaceSec: null,
  isStandingStill: false,
  noiseScale: 0.5,
  gpsSignal: 'good',
  timeScale: 1,
  isSpeechEngineMissing: false,
  billingMode: 'succeed',
  summaryNetwork: 'online',
  frameSize: 'medium',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {updateSettings} = settingsSlice.actions;
