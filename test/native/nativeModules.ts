import {NativeModules} from 'react-native';

/**
 * Registers a mock native module, so that a library's real JavaScript runs on
 * it. Call it in a `jest.mock` factory, before the library loads.
 */
export function installNativeModule(moduleName, methodNames) {
  NativeModules[moduleName] = Object.fromEntries(
    [...methodNames, 'addListener', 'removeListeners'].map(methodName => [
      methodName,
      jest.fn(async () => {}),
    ]),
  );
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
