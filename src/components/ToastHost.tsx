import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {colors, radii, sharedStyles, sizes, spacing} from '../theme';
import AppText from './AppText';

export function showToast(type: 'info' | 'error', message: string): void {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

const renderToast = ({type, text1, isVisible}: ToastConfigParams<unknown>) => (
  <View
    aria-hidden={!isVisible}
    style={[styles.toast, type === 'error' && styles.errorToast]}>
    <AppText color={colors.textInverse} isCentered>
      {text1}
    </AppText>
  </View>
);

const TOAST_CONFIG = {info: renderToast, error: renderToast};

/** Shows toasts below the screen header, so that its buttons stay reachable. */
const ToastHost = (): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="info"
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.touchTarget + spacing.md}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    ...sharedStyles.shadow,
    marginHorizontal: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.textBody,
  },
  errorToast: {backgroundColor: colors.danger},
});

export default ToastHost;
