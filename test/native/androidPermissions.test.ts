import {Linking} from 'react-native';
import {
  check,
  checkMultiple,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {createAndroidPermissions} from '../../src/services/native/androidPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
let permissions;

function setStatuses({fine, coarse = fine}) {
  const getCheckStatus = status => (status === 'blocked' ? 'denied' : status);
  requestMultiple.mockResolvedValue({[FINE]: fine, [COARSE]: coarse});
  checkMultiple.mockResolvedValue({
    [FINE]: getCheckStatus(fine),
    [COARSE]: getCheckStatus(coarse),
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  permissions = createAndroidPermissions();
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])(
  'a request with fine %s and coarse %s gives %s',
  async (fine, coarse, expectedAccess) => {
    setStatuses({fine, coarse});
    expect(await permissions.requestLocationPermission()).toBe(expectedAccess);
  },
);

test('requests fine and coarse location together', async () => {
  setStatuses({fine: 'granted'});
  await permissions.requestLocationPermission();
  expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
});

test('reads access without a request', async () => {
  setStatuses({fine: 'denied'});
  expect(await permissions.getLocationAccess()).toBe('denied');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('remembers a blocked request', async () => {
  setStatuses({fine: 'blocked'});
  await permissions.requestLocationPermission();
  expect(await permissions.getLocationAccess()).toBe('blocked');
});

test('detects a grant in the settings after a blocked request', async () => {
  setStatuses({fine: 'blocked'});
  await permissions.requestLocationPermission();
  setStatuses({fine: 'granted'});
  expect(await permissions.getLocationAccess()).toBe('granted');
});

test('grants access although notifications are blocked', async () => {
  setStatuses({fine: 'granted'});
  requestNotifications.mockResolvedValue({status: 'blocked', settings: {}});
  expect(await permissions.requestLocationPermission()).toBe('granted');
  expect(requestNotifications).toHaveBeenCalled();
});

test('does not request notifications after location is denied', async () => {
  setStatuses({fine: 'denied'});
  await permissions.requestLocationPermission();
  expect(requestNotifications).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['denied', false],
  ['unavailable', true],
])('the background status %s gives %p', async (status, expected) => {
  check.mockResolvedValue(status);
  expect(await permissions.hasBackgroundAccess()).toBe(expected);
});

test('requests background location alone', async () => {
  await permissions.requestBackgroundPermission();
  expect(request.mock.calls).toEqual([
    ['android.permission.ACCESS_BACKGROUND_LOCATION'],
  ]);
});

test('opens the system location settings', async () => {
  await permissions.openLocationSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
