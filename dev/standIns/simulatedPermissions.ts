import type {LocationAccess, Permissions} from '../../src/services/permissions';

export interface PermissionState {
  locationAccess: LocationAccess;
  /** The result of a request made while `locationAccess` is 'denied'. */
  locationResult: LocationAccess;
  isBackgroundGranted: boolean;
  backgroundResult: 'granted' | 'denied';
}

/** Nothing has been requested, and each request will be granted. */
export const INITIAL_PERMISSION_STATE: PermissionState = {
  locationAccess: 'denied',
  locationResult: 'granted',
  isBackgroundGranted: false,
  backgroundResult: 'granted',
};

export function createSimulatedPermissions(
  getState: () => PermissionState,
  updateState: (changes: Partial<PermissionState>) => void,
): Omit<Permissions, 'openAppSettings' | 'openLocationSettings'> {
  async function hasBackgroundAccess(): Promise<boolean> {
    const {locationAccess, isBackgroundGranted} = getState();
    return locationAccess === 'granted' && isBackgroundGranted;
  }

  return {
    getLocationAccess: async () => getState().locationAccess,
    async requestLocationPermission() {
      const {locationAccess, locationResult} = getState();
      if (locationAccess === 'denied') {
        updateState({locationAccess: locationResult});
      }
      return getState().locationAccess;
    },
    hasBackgroundAccess,
    requestBackgroundPermission() {
      const {locationAccess, backgroundResult} = getState();
      if (locationAccess === 'granted' && backgroundResult === 'granted') {
        updateState({isBackgroundGranted: true});
      }
      return hasBackgroundAccess();
    },
  };
}
