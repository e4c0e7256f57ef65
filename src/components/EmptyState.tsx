import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, fontSizes, radii, spacing} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  message: string;
}

const EmptyState = ({icon, message}: EmptyStateProps): ReactElement => (
  <View style={styles.frame}>
    <Icon name={icon} size={fontSizes.xxl} color={colors.inputBorder} />
    <AppText isCentered>{message}</AppText>
  </View>
);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
});

export default EmptyState;
