import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  sharedStyles,
  sizes,
  spacing,
} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

const ScreenHeader = ({
  title,
  onBack,
  onClose,
  children,
}: ScreenHeaderProps): ReactElement => (
  <View style={[styles.header, (onBack ?? onClose) && styles.headerWithButton]}>
    {onBack && (
      <IconButton
        icon="arrow-left"
        label="Back"
        color={colors.text}
        onPress={onBack}
      />
    )}
    {onClose && (
      <IconButton
        icon="xmark"
        label="Close"
        color={colors.text}
        onPress={onClose}
      />
    )}
    {title !== undefined && (
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={sharedStyles.fill}>
        {title}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  headerWithButton: {paddingHorizontal: spacing.xs},
});

export default ScreenHeader;
