import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, BackHandler} from 'react-native';
import type {Device} from '../device';

export const systemDevice: Device = {
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  // iOS reports 'inactive' until a permission dialog has finished closing.
  isAppVisible: () => AppState.currentState !== 'background',
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  addBackListener(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
