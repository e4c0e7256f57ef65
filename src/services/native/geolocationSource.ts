import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationPoint} from '../../domain/location';
import type {CancelTimer, Clock} from '../clock';
import type {LocationSource} from '../location';

const WATCH_RETRY_DELAY_MS = 2000;
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};

function convertToPoint(
  {coords, timestamp}: GeolocationResponse,
  clock: Clock,
): LocationPoint {
  const isIos = Platform.OS === 'ios';
  // iOS delivers cached and batched fixes. Android delivers neither, and its
  // `timestamp` is GPS time, which can differ from the wall clock.
  const ageMs = isIos ? Math.max(0, clock.getWallMs() - timestamp) : 0;
  // An unknown speed is negative on iOS and 0 on Android.
  const hasSpeed =
    coords.speed !== null && (isIos ? coords.speed >= 0 : coords.speed > 0);
  return {
    timestampMs: clock.getMonotonicMs() - Math.round(ageMs),
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: hasSpeed ? coords.speed : null,
  };
}

/** On iOS, POSITION_UNAVAILABLE means "no fix yet" and the watch continues. */
function isAccessError(error: GeolocationError): boolean {
  return (
    error.code === error.PERMISSION_DENIED ||
    (error.code === error.POSITION_UNAVAILABLE && Platform.OS === 'android')
  );
}

export function createGeolocationSource(clock: Clock): LocationSource {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    locationProvider: 'android',
  });

  return {
    watchLocation(listener) {
      let cancelRetry: CancelTimer | null = null;
      let watchId = startWatch();

      function startWatch(): number {
        return Geolocation.watchPosition(
          position => listener.onPoint(convertToPoint(position, clock)),
          handleError,
          WATCH_OPTIONS,
        );
      }

      function restartWatch(): void {
        Geolocation.clearWatch(watchId);
        watchId = startWatch();
      }

      function handleError(error: GeolocationError): void {
        if (!isAccessError(error)) {
          return;
        }
        // iOS resumes when access returns. Android has registered no listener.
        if (Platform.OS === 'android') {
          cancelRetry?.();
          cancelRetry = clock.setTimeout(restartWatch, WATCH_RETRY_DELAY_MS);
        }
        listener.onUnavailable();
      }

      return () => {
        cancelRetry?.();
        Geolocation.clearWatch(watchId);
      };
    },
  };
}
