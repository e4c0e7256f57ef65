import type {ReactElement} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {colors, sharedStyles, sizes, spacing} from '../theme';
import AppText from './AppText';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const SwitchRow = ({label, value, onChange}: SwitchRowProps): ReactElement => (
  <View style={styles.row}>
    <AppText
      aria-hidden
      variant="strong"
      suppressHighlighting
      onPress={() => onChange(!value)}
      style={styles.label}>
      {label}
    </AppText>
    <Switch
      // Switch does not translate `aria-*` props for the native side.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={spacing.md}
      trackColor={{false: colors.inputBorder, true: colors.primary}}
      thumbColor={value ? colors.accent : colors.card}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {...sharedStyles.row, minHeight: sizes.touchTarget},
  label: {flex: 1, paddingVertical: spacing.md},
});

export default SwitchRow;
