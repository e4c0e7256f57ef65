import type {Device} from '../../src/services/device';
import {createListenerSet} from './listenerSet';

export interface SimulatedDevice extends Device {
  locale: string;
  isKeepAwakeEnabled: boolean;
  moveToBackground(): void;
  /** Makes the app visible and calls the foreground listeners. */
  returnToForeground(): void;
}

export function createSimulatedDevice(locale: string): SimulatedDevice {
  const foregroundListeners = createListenerSet<() => void>();
  let isVisible = true;

  const device: SimulatedDevice = {
    locale,
    isKeepAwakeEnabled: false,
    getLocale: () => device.locale,
    isAppVisible: () => isVisible,
    addForegroundListener: foregroundListeners.addListener,
    setKeepAwake(isEnabled) {
      device.isKeepAwakeEnabled = isEnabled;
    },
    moveToBackground() {
      isVisible = false;
    },
    returnToForeground() {
      isVisible = true;
      foregroundListeners.getListeners().forEach(listener => listener());
    },
  };
  return device;
}
