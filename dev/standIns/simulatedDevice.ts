import type {Device} from '../../src/services/device';
import {createListenerSet} from './listenerSet';

export interface SimulatedDevice extends Device {
  locale: string;
  isKeepAwakeEnabled: boolean;
  moveToBackground(): void;
  /** Makes the app visible and calls the foreground listeners. */
  returnToForeground(): void;
  /** Calls the newest back listener, and returns whether there was one. */
  pressBack(): boolean;
}

export function createSimulatedDevice(locale: string): SimulatedDevice {
  const foregroundListeners = createListenerSet<() => void>();
  const backListeners = createListenerSet<() => void>();
  let isVisible = true;

  const device: SimulatedDevice = {
    locale,
    isKeepAwakeEnabled: false,
    getLocale: () => device.locale,
    isAppVisible: () => isVisible,
    addForegroundListener: foregroundListeners.addListener,
    addBackListener: backListeners.addListener,
    pressBack() {
      const listener = backListeners.getListeners().at(-1);
      listener?.();
      return listener !== undefined;
    },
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
