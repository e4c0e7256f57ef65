import type {ComponentProps, ReactElement, Ref} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {
  colors,
  fontSizes,
  MAX_COMPACT_FONT_SCALE,
  sharedStyles,
  sizes,
  spacing,
} from '../theme';

export interface InputProps extends ComponentProps<typeof TextInput> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
}

const Input = ({isInvalid, style, ...inputProps}: InputProps): ReactElement => (
  <TextInput
    placeholderTextColor={colors.textSecondary}
    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    returnKeyType={inputProps.multiline ? 'default' : 'done'}
    {...inputProps}
    style={[styles.input, isInvalid && styles.invalidInput, style]}
  />
);

const styles = StyleSheet.create({
  input: {
    ...sharedStyles.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontSize: fontSizes.lg,
  },
  invalidInput: {borderColor: colors.danger, borderWidth: sizes.outline},
});

export default Input;
