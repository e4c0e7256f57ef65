import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sharedStyles} from '../theme';
import AppText from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  labelVariant?: 'body' | 'strong';
}

const ValueRow = ({
  label,
  value,
  labelVariant,
}: ValueRowProps): ReactElement => (
  <View accessible style={sharedStyles.row}>
    <AppText variant={labelVariant} style={sharedStyles.fill}>
      {label}
    </AppText>
    <AppText variant="strong" color={colors.primary} style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  value: {maxWidth: '65%', textAlign: 'right'},
});

export default ValueRow;
