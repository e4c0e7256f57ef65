import type {LocationAccess} from '../services/permissions';
import {updateLocationAccess} from './locationAccessSlice';
import type {AppThunk} from './store';

export function refreshLocationAccess(): AppThunk<LocationAccess> {
  return async (dispatch, _, {permissions}) => {
    const [foreground, canTrackInBackground] = await Promise.all([
      permissions.getLocationAccess(),
      permissions.hasBackgroundAccess(),
    ]);
    dispatch(updateLocationAccess({foreground, canTrackInBackground}));
    return foreground;
  };
}

/** Shows the system dialogs. The caller's screen must have explained both requests. */
export function requestLocationAccess(): AppThunk {
  return async (dispatch, _, {permissions}) => {
    if ((await permissions.requestLocationPermission()) === 'granted') {
      await permissions.requestBackgroundPermission();
    }
  };
}
