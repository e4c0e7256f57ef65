import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sharedStyles, spacing} from '../theme';
import AppText from './AppText';
import FieldError from './FieldError';

export interface FieldProps {
  label: string;
  /** Follows the inputs: "per km". */
  suffix?: string;
  /** Shown under the inputs unless there is an `error`. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

const Field = ({
  label,
  suffix,
  hint,
  error,
  children,
}: FieldProps): ReactElement => (
  <View style={styles.field}>
    <AppText variant="strong">{label}</AppText>
    <View style={styles.inputs}>
      {children}
      {suffix !== undefined && (
        <AppText style={sharedStyles.fill}>{suffix}</AppText>
      )}
    </View>
    <FieldError message={error} />
    {error === undefined && hint !== undefined && (
      <AppText variant="caption">{hint}</AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  inputs: {...sharedStyles.row, gap: spacing.sm},
});

export default Field;
