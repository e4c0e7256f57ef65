import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../theme';

interface OptionGridProps {
  label: string;
  /** `OptionTile` elements, laid out two to a row. */
  children: ReactNode;
}

const OptionGrid = ({label, children}: OptionGridProps): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.grid}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  grid: {...sharedStyles.columns, flexWrap: 'wrap'},
});

export default OptionGrid;
