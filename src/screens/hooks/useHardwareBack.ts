import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Replaces the effect of Android's Back button, unless `onBack` is undefined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack?.();
        return onBack !== undefined;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
