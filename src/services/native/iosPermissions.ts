import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import type {LocationAccess, Permissions} from '../permissions';

const {LOCATION_ALWAYS, LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'RunTracking';

/** iOS reports Location Services being off as a denial, so that is 'blocked'. */
async function getLocationAccess(): Promise<LocationAccess> {
  const status = await check(LOCATION_WHEN_IN_USE);
  if (status !== 'granted') {
    return status === 'denied' ? 'denied' : 'blocked';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

export const iosPermissions: Permissions = {
  getLocationAccess,
  async requestLocationPermission() {
    if ((await request(LOCATION_WHEN_IN_USE)) === 'granted') {
      // Rejects when iOS declines to show the prompt; accuracy is then unchanged.
      await requestLocationAccuracy({purposeKey: ACCURACY_PURPOSE_KEY}).catch(
        () => undefined,
      );
    }
    return getLocationAccess();
  },
  hasBackgroundAccess: async () => (await check(LOCATION_ALWAYS)) === 'granted',
  requestBackgroundPermission: async () =>
    (await request(LOCATION_ALWAYS)) === 'granted',
  openAppSettings: () => openSettings(),
  // iOS has no public URL for the Location Services page.
  openLocationSettings: () => openSettings(),
};
