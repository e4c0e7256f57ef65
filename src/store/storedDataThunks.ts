import {failPendingAiSummaries} from '../database/aiSummaryRepository';
import {eraseDatabase} from '../database/database';
import {loadEntitlement} from '../database/entitlementRepository';
import {loadProfile} from '../database/profileRepository';
import {loadUnsavedRun} from '../database/runRepository';
import {createDefaultProfile, type Profile} from '../domain/profile';
import {getLocaleUnit} from '../domain/units';
import type {Device} from '../services/device';
import {setEntitlement} from './entitlementSlice';
import {setLaunchStatus} from './launchSlice';
import {setProfile} from './profileSlice';
import {queries} from './queries';
import {openRecording} from './recordingSlice';
import {recoverRun} from './runSlice';
import type {AppThunk} from './store';

function createLocaleProfile(device: Device): Profile {
  return createDefaultProfile(getLocaleUnit(device.getLocale()));
}

/** Loads what the first screen needs. Runs once a process, and again after a failure. */
export function loadStoredData(): AppThunk {
  return async (
    dispatch,
    getState,
    {database, keyValueStorage, device, clock},
  ) => {
    const {launch} = getState();
    if (launch === 'loading' || launch === 'ready') {
      return;
    }
    dispatch(setLaunchStatus('loading'));
    try {
      const profile = await loadProfile(keyValueStorage);
      const entitlement = await loadEntitlement(database);
      const unsavedRun = await loadUnsavedRun(database);
      // A full disk must not block the launch. The next launch tries again.
      await failPendingAiSummaries(database).catch(() => undefined);

      dispatch(setProfile(profile ?? createLocaleProfile(device)));
      dispatch(setEntitlement(entitlement));
      if (unsavedRun) {
        dispatch(
          openRecording({header: unsavedRun.activity, isInterrupted: true}),
        );
        dispatch(
          recoverRun({run: unsavedRun.run, nowMs: clock.getMonotonicMs()}),
        );
      }
      dispatch(setLaunchStatus('ready'));
    } catch {
      dispatch(setLaunchStatus('failed'));
    }
  };
}

/** The entitlement stays in memory: a subscription belongs to the store account. */
export function deleteAllData(): AppThunk {
  return async (dispatch, _, {database, keyValueStorage, device}) => {
    try {
      await eraseDatabase(database);
      await keyValueStorage.clear();
      dispatch(setProfile(createLocaleProfile(device)));
    } finally {
      dispatch(queries.util.resetApiState());
    }
  };
}
