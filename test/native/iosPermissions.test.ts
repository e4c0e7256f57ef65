import {
  check,
  checkLocationAccuracy,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import {iosPermissions} from '../../src/services/native/iosPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

/** The accuracy functions reject unless `status` is 'granted'. */
function setStatus(status, accuracy = 'full') {
  const getAccuracy = () =>
    status === 'granted'
      ? Promise.resolve(accuracy)
      : Promise.reject(
          new Error("Location permission hasn't been requested first"),
        );
  check.mockResolvedValue(status);
  request.mockResolvedValue(status);
  checkLocationAccuracy.mockImplementation(getAccuracy);
  requestLocationAccuracy.mockImplementation(getAccuracy);
}

beforeEach(() => jest.resetAllMocks());

test.each([
  ['granted', 'full', 'granted'],
  ['granted', 'reduced', 'approximate'],
  ['denied', 'full', 'denied'],
  ['blocked', 'full', 'blocked'],
])(
  'the status %s with %s accuracy gives %s',
  async (status, accuracy, expectedAccess) => {
    setStatus(status, accuracy);
    expect(await iosPermissions.getLocationAccess()).toBe(expectedAccess);
  },
);

test('a refused request gives blocked', async () => {
  setStatus('blocked');
  expect(await iosPermissions.requestLocationPermission()).toBe('blocked');
});

test('requests temporary full accuracy after a grant', async () => {
  setStatus('granted', 'reduced');
  await iosPermissions.requestLocationPermission();
  expect(requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'RunTracking',
  });
});

test('gives approximate when iOS declines to show the accuracy prompt', async () => {
  setStatus('granted', 'reduced');
  requestLocationAccuracy.mockRejectedValue(
    new Error('kCLErrorDomain error 18'),
  );
  expect(await iosPermissions.requestLocationPermission()).toBe('approximate');
});

test('when-in-use access is not background access', async () => {
  check.mockImplementation(async permission =>
    permission === 'ios.permission.LOCATION_WHEN_IN_USE'
      ? 'granted'
      : 'blocked',
  );
  expect(await iosPermissions.hasBackgroundAccess()).toBe(false);
});

test.each([
  ['granted', true],
  ['blocked', false],
])('a background request that is %s gives %p', async (status, expected) => {
  setStatus(status);
  expect(await iosPermissions.requestBackgroundPermission()).toBe(expected);
  expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_ALWAYS');
});
