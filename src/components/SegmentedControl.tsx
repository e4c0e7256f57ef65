import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, MAX_COMPACT_FONT_SCALE, radii, sharedStyles} from '../theme';
import AppText from './AppText';
import PressableView from './PressableView';

export interface ChoiceProps<Value extends string> {
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {(Object.keys(options) as Value[]).map(option => (
      <PressableView
        key={option}
        role="radio"
        aria-label={options[option]}
        aria-checked={option === value}
        onPress={() => option !== value && onChange(option)}
        style={[styles.segment, option === value && styles.selectedSegment]}>
        <AppText
          variant="strong"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          color={option === value ? colors.textInverse : colors.textBody}>
          {options[option]}
        </AppText>
      </PressableView>
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  segment: {...sharedStyles.centered, flex: 1, borderRadius: radii.control},
  selectedSegment: {backgroundColor: colors.primary},
});

export default SegmentedControl;
