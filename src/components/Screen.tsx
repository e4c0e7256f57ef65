import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useServices} from '../contexts/RuntimeContext';
import {colors, sharedStyles, spacing} from '../theme';
import ScrollArea from './ScrollArea';

interface ScreenProps {
  header?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` fit the screen or scroll by themselves. */
  isScrollable?: boolean;
  children: ReactNode;
}

const Screen = ({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement => {
  const {GradientView} = useServices();
  return (
    <View style={sharedStyles.fill}>
      <GradientView
        startColor={colors.gradientStart}
        endColor={colors.gradientEnd}
      />
      <SafeAreaView style={sharedStyles.fill}>
        <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
          {header}
          {isScrollable ? (
            <ScrollArea>{children}</ScrollArea>
          ) : (
            <View style={sharedStyles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

export default Screen;
