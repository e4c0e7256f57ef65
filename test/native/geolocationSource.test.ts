import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {createSimulatedClock} from '../../dev/simulation/simulatedClock';
import {createGeolocationSource} from '../../src/services/native/geolocationSource';

jest.mock('@react-native-community/geolocation', () => {
  require('./nativeModules').installNativeModule('RNCGeolocation', [
    'setConfiguration',
    'startObserving',
    'stopObserving',
  ]);
  return jest.requireActual('@react-native-community/geolocation');
});

const MONOTONIC_MS = 500_000;
const WALL_MS = Date.UTC(2026, 5, 15);
const ERROR_CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};

const nativeModule = NativeModules.RNCGeolocation;
const listener = {onPoint: jest.fn(), onUnavailable: jest.fn()};
let clock;
let unsubscribe;

function startWatch(platform) {
  Platform.OS = platform;
  clock = createSimulatedClock({monotonicMs: MONOTONIC_MS, wallMs: WALL_MS});
  unsubscribe = createGeolocationSource(clock).watchLocation(listener);
}

function emitFix({timestamp = WALL_MS, speed = 3} = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {latitude: 51.5, longitude: -0.12, accuracy: 4, speed},
    timestamp,
  });
}

function emitError(codeName) {
  DeviceEventEmitter.emit('geolocationError', {
    ...ERROR_CODES,
    code: ERROR_CODES[codeName],
  });
}

function getLastPoint() {
  return listener.onPoint.mock.lastCall[0];
}

afterEach(() => {
  unsubscribe();
  jest.resetAllMocks();
});

test('enables background updates and leaves permission requests to the app', () => {
  startWatch('ios');
  expect(nativeModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      enableBackgroundLocationUpdates: true,
      skipPermissionRequests: true,
    }),
  );
});

test('watches with high accuracy and no distance filter', () => {
  startWatch('android');
  expect(nativeModule.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({enableHighAccuracy: true, distanceFilter: 0}),
  );
});

test('converts a fix to a point on the monotonic clock', () => {
  startWatch('ios');
  emitFix();
  expect(getLastPoint()).toEqual({
    timestampMs: MONOTONIC_MS,
    latitude: 51.5,
    longitude: -0.12,
    accuracyM: 4,
    speedMps: 3,
  });
});

test('subtracts the age of a cached iOS fix, in whole milliseconds', () => {
  startWatch('ios');
  emitFix({timestamp: WALL_MS - 180_000.25});
  expect(getLastPoint().timestampMs).toBe(MONOTONIC_MS - 180_000);
});

test('never stamps an iOS fix in the future', () => {
  startWatch('ios');
  emitFix({timestamp: WALL_MS + 3_600_000});
  expect(getLastPoint().timestampMs).toBe(MONOTONIC_MS);
});

test('ignores the GPS timestamp of an Android fix', () => {
  startWatch('android');
  emitFix({timestamp: WALL_MS - 3_600_000});
  expect(getLastPoint().timestampMs).toBe(MONOTONIC_MS);
});

test.each([
  ['ios', -1, null],
  ['ios', 0, 0],
  ['android', 0, null],
  ['android', 2.5, 2.5],
])('on %s, converts speed %p to %p', (platform, speed, expectedSpeedMps) => {
  startWatch(platform);
  emitFix({speed});
  expect(getLastPoint().speedMps).toBe(expectedSpeedMps);
});

test.each([
  ['ios', 'PERMISSION_DENIED'],
  ['android', 'PERMISSION_DENIED'],
  ['android', 'POSITION_UNAVAILABLE'],
])('on %s, reports %s as unavailable', (platform, codeName) => {
  startWatch(platform);
  emitError(codeName);
  expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'POSITION_UNAVAILABLE'],
  ['android', 'TIMEOUT'],
])('on %s, ignores the transient error %s', (platform, codeName) => {
  startWatch(platform);
  emitError(codeName);
  expect(listener.onUnavailable).not.toHaveBeenCalled();
});

test('registers the Android watch again after POSITION_UNAVAILABLE', () => {
  startWatch('android');
  emitError('POSITION_UNAVAILABLE');
  clock.advanceBy(10_000);
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
});

test('delivers each point once after a retry', () => {
  startWatch('android');
  emitError('POSITION_UNAVAILABLE');
  clock.advanceBy(10_000);
  emitFix();
  expect(listener.onPoint).toHaveBeenCalledTimes(1);
});

test('does not interrupt the iOS watch after PERMISSION_DENIED', () => {
  startWatch('ios');
  emitError('PERMISSION_DENIED');
  clock.advanceBy(10_000);
  expect(nativeModule.stopObserving).not.toHaveBeenCalled();
});

test('stops the native watch on unsubscribe', () => {
  startWatch('android');
  unsubscribe();
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});

test('does not retry when the listener unsubscribes in onUnavailable', () => {
  startWatch('android');
  listener.onUnavailable.mockImplementation(unsubscribe);
  emitError('POSITION_UNAVAILABLE');
  clock.advanceBy(10_000);
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
});
