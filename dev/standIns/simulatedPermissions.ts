import type {LocationAccess, Permissions} from '../../src/services/permissions';

export interface PermissionState {
  locationAccess: LocationAccess;
  /** The answer to a request made while `locationAccess` is 'denied'. */
  locationAnswer: LocationAccess;
  isBackgroundGranted: boolean;
  backgroundAnswer: 'granted' | 'denied';
}

/** Nothing has been requested, and each request will be granted. */
export const INITIAL_PERMISSION_STATE: PermissionState = {
  locationAccess: 'denied',
  locationAnswer: 'granted',
  isBackgroundGranted: false,
  backgroundAnswer: 'granted',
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
      const {locationAccess, locationAnswer} = getState();
      if (locationAccess === 'denied') {
        updateState({locationAccess: locationAnswer});
      }
      return getState().locationAccess;
    },
    hasBackgroundAccess,
    requestBackgroundPermission() {
      const {locationAccess, backgroundAnswer} = getState();
      if (locationAccess === 'granted' && backgroundAnswer === 'granted') {
        updateState({isBackgroundGranted: true});
      }
      return hasBackgroundAccess();
    },
  };
}
