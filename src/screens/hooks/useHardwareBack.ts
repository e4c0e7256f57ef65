import {useEffect} from 'react';
import {useServices} from '../../contexts/RuntimeContext';

/** Replaces the effect of Android's Back button, unless `onBack` is undefined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const {device} = useServices();
  useEffect(() => onBack && device.addBackListener(onBack), [device, onBack]);
}
