import type {LocationAccess, Permissions} from '../services/permissions';
import {updateLocationAccess} from './locationAccessSlice';
import type {AppThunk} from './store';

/** A failed read counts as 'denied', whose notice offers a request and the settings. */
function readForegroundAccess(
  permissions: Permissions,
): Promise<LocationAccess> {
  return permissions.getLocationAccess().catch(() => 'denied');
}

export function refreshLocationAccess(): AppThunk<LocationAccess> {
  return async (dispatch, _, {permissions}) => {
    const [foreground, canTrackInBackground] = await Promise.all([
      readForegroundAccess(permissions),
      permissions.hasBackgroundAccess().catch(() => false),
    ]);
    dispatch(updateLocationAccess({foreground, canTrackInBackground}));
    return foreground;
  };
}

/** Stores why the watch failed. With permission, the cause is the location switch. */
export function reportLocationUnavailable(): AppThunk {
  return async (dispatch, _, {permissions}) => {
    const access = await readForegroundAccess(permissions);
    const foreground = access === 'granted' ? 'locationOff' : access;
    dispatch(updateLocationAccess({foreground}));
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
