import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, sharedStyles, spacing} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import PressableView from './PressableView';

interface ActionRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  isBusy?: boolean;
}

const ActionRow = ({
  icon,
  label,
  onPress,
  color = colors.primary,
  isBusy,
}: ActionRowProps): ReactElement => (
  <PressableView
    aria-label={label}
    aria-busy={isBusy}
    disabled={isBusy}
    onPress={() => onPress()}
    style={sharedStyles.row}>
    <View style={styles.icon}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </View>
    <AppText variant="strong" color={color} style={sharedStyles.fill}>
      {label}
    </AppText>
  </PressableView>
);

const styles = StyleSheet.create({
  icon: {width: spacing.xxl, alignItems: 'center'},
});

export default ActionRow;
