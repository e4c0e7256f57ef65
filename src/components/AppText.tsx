import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {textStyles} from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
  isCentered?: boolean;
}

const AppText = ({
  variant = 'body',
  color = textStyles[variant].color,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement => (
  <Text
    {...textProps}
    style={[
      styles.text,
      textStyles[variant],
      {color},
      isCentered && styles.centered,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});

export default AppText;
