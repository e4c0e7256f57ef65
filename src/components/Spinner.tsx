import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, spacing} from '../theme';

interface SpinnerProps {
  label: string;
}

const Spinner = ({label}: SpinnerProps): ReactElement => (
  <ActivityIndicator
    accessibilityLabel={label}
    color={colors.primary}
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: spacing.lg},
});

export default Spinner;
