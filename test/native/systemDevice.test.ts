import {AppState, BackHandler, NativeModules} from 'react-native';
import {systemDevice} from '../../src/services/native/systemDevice';

jest.mock('@sayem314/react-native-keep-awake', () => {
  require('./nativeModules').installNativeModule('ReactNativeKCKeepAwake', [
    'activate',
    'deactivate',
  ]);
  return jest.requireActual('@sayem314/react-native-keep-awake');
});

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the state %s, isAppVisible is %p', (state, expected) => {
  AppState.currentState = state;
  expect(systemDevice.isAppVisible()).toBe(expected);
});

test('calls a foreground listener only for the active state', () => {
  const listener = jest.fn();
  systemDevice.addForegroundListener(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(handleChange);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes a foreground listener on unsubscribe', () => {
  const subscription = {remove: jest.fn()};
  AppState.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = systemDevice.addForegroundListener(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});

test('a back listener consumes the Back press', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  systemDevice.addBackListener(listener);
  const [, handleBackPress] = addEventListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('setKeepAwake(%p) calls %s', (isEnabled, methodName) => {
  systemDevice.setKeepAwake(isEnabled);
  expect(NativeModules.ReactNativeKCKeepAwake[methodName]).toHaveBeenCalled();
});
