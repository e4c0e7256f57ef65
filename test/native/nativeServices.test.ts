import {NativeModules, Platform} from 'react-native';
import {installNativeModule} from './nativeModules';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

installNativeModule('NotifeeApiModule', [
  'createChannel',
  'displayNotification',
]);
installNativeModule('ReactNativeKCKeepAwake', []);
installNativeModule('RNAsyncStorage', [
  'clearStorage',
  'getValues',
  'setValues',
]);
installNativeModule('RNCGeolocation', ['setConfiguration']);
installNativeModule('TextToSpeech', []);

function createServices(platform) {
  Platform.OS = platform;
  // Loaded here because the libraries read their native modules at import.
  return require('../../src/services/native/nativeServices').createNativeServices();
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 1],
  ['ios', 0],
])(
  'on %s, starting the foreground service displays %i notifications',
  async (platform, expectedCount) => {
    await createServices(platform).foregroundService.start({
      title: 'Running',
      body: '1.00 km',
      action: 'pause',
    });
    expect(
      NativeModules.NotifeeApiModule.displayNotification,
    ).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('keyValueStorage', () => {
  const nativeModule = NativeModules.RNAsyncStorage;

  test('returns null for an absent key', async () => {
    nativeModule.getValues.mockResolvedValueOnce([
      {key: 'profile', value: null},
    ]);
    expect(
      await createServices('ios').keyValueStorage.getItem('profile'),
    ).toBeNull();
  });

  test('clears the same database that it writes', async () => {
    const {keyValueStorage} = createServices('ios');
    await keyValueStorage.setItem('profile', '{}');
    await keyValueStorage.clear();
    const [databaseName] = nativeModule.setValues.mock.lastCall;
    expect(nativeModule.clearStorage).toHaveBeenCalledWith(databaseName);
  });

  test('rejects a failed write', async () => {
    nativeModule.setValues.mockRejectedValueOnce(
      new Error('database or disk is full'),
    );
    await expect(
      createServices('ios').keyValueStorage.setItem('profile', '{}'),
    ).rejects.toThrow('disk is full');
  });
});
