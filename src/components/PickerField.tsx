import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, fontSizes, sharedStyles, sizes, spacing} from '../theme';
import Field from './Field';
import type {ChoiceProps} from './SegmentedControl';

const PickerField = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement => (
  <Field label={label}>
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={option => onChange(option)}
        dropdownIconColor={colors.primary}
        style={styles.picker}
        itemStyle={styles.iosWheel}>
        {Object.entries<string>(options).map(([option, optionLabel]) => (
          <Picker.Item key={option} value={option} label={optionLabel} />
        ))}
      </Picker>
    </View>
  </Field>
);

const styles = StyleSheet.create({
  frame: {
    ...sharedStyles.input,
    flex: 1,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
  },
  picker: {
    minHeight: sizes.touchTarget,
    borderWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: fontSizes.lg,
  },
  iosWheel: {height: 120, color: colors.text, fontSize: fontSizes.lg},
});

export default PickerField;
