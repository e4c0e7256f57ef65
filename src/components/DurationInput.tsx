import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DurationText} from '../domain/inputs';
import {sharedStyles, spacing, textStyles} from '../theme';
import AppText from './AppText';
import Input, {type InputProps} from './Input';

interface DurationInputProps extends Pick<InputProps, 'ref' | 'isInvalid'> {
  label: string;
  value: DurationText;
  onChange: (value: DurationText) => void;
  isLarge?: boolean;
}

/** Minutes and seconds in two inputs, because a number pad has no colon. */
const DurationInput = ({
  label,
  value,
  onChange,
  isLarge,
  isInvalid,
  ref,
}: DurationInputProps): ReactElement => {
  const inputProps: InputProps = {
    isInvalid,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    style: [styles.input, isLarge && textStyles.display],
  };
  return (
    <View style={styles.row}>
      <Input
        {...inputProps}
        ref={ref}
        aria-label={`${label}, minutes`}
        maxLength={3}
        value={value.minutes}
        onChangeText={minutes => onChange({...value, minutes})}
      />
      <AppText aria-hidden variant={isLarge ? 'display' : 'heading'}>
        :
      </AppText>
      <Input
        {...inputProps}
        aria-label={`${label}, seconds`}
        maxLength={2}
        value={value.seconds}
        onChangeText={seconds => onChange({...value, seconds})}
        onBlur={() =>
          onChange({...value, seconds: value.seconds.padStart(2, '0')})
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {...sharedStyles.row, gap: spacing.xs},
  input: {width: 72, paddingHorizontal: 0, textAlign: 'center'},
});

export default DurationInput;
