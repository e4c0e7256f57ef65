import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  fontSizes,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sharedStyles,
  spacing,
  type Tone,
  tones,
} from '../theme';
import AppText from './AppText';
import PressableView from './PressableView';

interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  onPress,
  tone = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement => {
  const {fill, content} = tones[isDisabled ? 'disabled' : tone];
  return (
    <PressableView
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: fill}, style]}>
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      <AppText
        variant="strong"
        color={content}
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </PressableView>
  );
};

const styles = StyleSheet.create({
  button: {
    ...sharedStyles.row,
    ...sharedStyles.shadow,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
  },
  label: {flexShrink: 1, fontSize: fontSizes.lg},
});

export default Button;
