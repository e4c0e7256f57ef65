import {writeProfile} from '../database/profileRepository';
import {getPaceDefaults, type PaceDefaults} from '../domain/defaultPace';
import type {Profile} from '../domain/profile';
import {setProfile} from './profileSlice';
import type {AppThunk} from './store';

/** Applies `changes` at once, and rejects if they cannot be stored. */
export function updateProfile(changes: Partial<Profile>): AppThunk {
  return async (dispatch, getState, {keyValueStorage}) => {
    const profile = {...getState().profile, ...changes};
    dispatch(setProfile(profile));
    await writeProfile(keyValueStorage, profile);
  };
}

/** `changes` are per the current unit, which becomes the unit of both defaults. */
export function updatePaceDefaults(changes: Partial<PaceDefaults>): AppThunk {
  return (dispatch, getState) => {
    const {profile} = getState();
    return dispatch(
      updateProfile({
        ...getPaceDefaults(profile),
        ...changes,
        paceUnit: profile.unit,
      }),
    );
  };
}
