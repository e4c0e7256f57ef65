import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, fontSizes, sharedStyles, spacing} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import PressableView from './PressableView';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: string;
}

const TextButton = ({
  label,
  onPress,
  icon,
  color = colors.primary,
}: TextButtonProps): ReactElement => (
  <PressableView
    aria-label={label}
    onPress={() => onPress()}
    style={styles.button}>
    {icon && <Icon name={icon} size={fontSizes.md} color={color} />}
    <AppText variant="strong" color={color}>
      {label}
    </AppText>
  </PressableView>
);

const styles = StyleSheet.create({
  button: {...sharedStyles.row, justifyContent: 'center', gap: spacing.sm},
});

export default TextButton;
