import {Linking} from 'react-native';
import {
  check,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {LocationAccess, Permissions} from '../permissions';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PERMISSIONS.ANDROID;
// Android 12 ignores a request for fine location without coarse location.
const FOREGROUND_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

async function hasBackgroundAccess(): Promise<boolean> {
  const status = await check(ACCESS_BACKGROUND_LOCATION);
  // Before Android 10, foreground access includes background access.
  return status === 'granted' || status === 'unavailable';
}

export function createAndroidPermissions(): Permissions {
  // Only a request reports 'blocked'; a check reports it as 'denied'.
  let isBlocked = false;

  async function getLocationAccess(): Promise<LocationAccess> {
    const statuses = await checkMultiple(FOREGROUND_PERMISSIONS);
    if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
      isBlocked = false;
      return 'granted';
    }
    if (statuses[ACCESS_COARSE_LOCATION] === 'granted') {
      return 'approximate';
    }
    return isBlocked ? 'blocked' : 'denied';
  }

  return {
    getLocationAccess,
    async requestLocationPermission() {
      const statuses = await requestMultiple(FOREGROUND_PERMISSIONS);
      isBlocked = statuses[ACCESS_FINE_LOCATION] === 'blocked';
      if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
        // A denial hides the notification; the foreground service still runs.
        await requestNotifications();
      }
      return getLocationAccess();
    },
    hasBackgroundAccess,
    async requestBackgroundPermission() {
      await request(ACCESS_BACKGROUND_LOCATION);
      return hasBackgroundAccess();
    },
    openAppSettings: () => openSettings(),
    openLocationSettings: () =>
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
