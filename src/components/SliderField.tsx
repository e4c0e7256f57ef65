import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {clampToRange, type Range} from '../domain/limits';
import {colors, sharedStyles, sizes} from '../theme';
import IconButton from './IconButton';
import ValueRow from './ValueRow';

interface SliderFieldProps {
  label: string;
  valueText: string;
  value: number;
  range: Range;
  step: number;
  onChange: (value: number) => void;
}

/** The buttons beside the slider reach an exact value, which a thumb cannot. */
const SliderField = ({
  label,
  valueText,
  value,
  range,
  step,
  onChange,
}: SliderFieldProps): ReactElement => {
  const handleChange = (newValue: number) => {
    if (newValue !== value) {
      onChange(clampToRange(newValue, range));
    }
  };

  return (
    <View>
      <ValueRow label={label} value={valueText} labelVariant="strong" />
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={`${label}, decrease`}
          isDisabled={value <= range.min}
          onPress={() => handleChange(value - step)}
        />
        <Slider
          // The native slider reads only these two; the DOM needs `aria-valuenow`.
          accessibilityLabel={label}
          accessibilityValue={{text: valueText}}
          aria-valuenow={Math.round(value)}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          onValueChange={handleChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.tabBar}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={`${label}, increase`}
          isDisabled={value >= range.max}
          onPress={() => handleChange(value + step)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {...sharedStyles.row, gap: 0},
  slider: {flex: 1, height: sizes.touchTarget},
});

export default SliderField;
