import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Field, {type FieldProps} from './Field';
import Input, {type InputProps} from './Input';

export interface TextFieldProps
  extends
    Omit<FieldProps, 'children'>,
    Pick<InputProps, 'ref' | 'placeholder'> {
  kind?: 'text' | 'multiline' | 'integer' | 'decimal';
  value: string;
  onChange: (text: string) => void;
}

const INPUT_MODES = {
  text: 'text',
  multiline: 'text',
  integer: 'numeric',
  decimal: 'decimal',
} as const;

const TextField = ({
  kind = 'text',
  value,
  onChange,
  ref,
  placeholder,
  ...fieldProps
}: TextFieldProps): ReactElement => {
  const isNumber = kind === 'integer' || kind === 'decimal';
  return (
    <Field {...fieldProps}>
      <Input
        ref={ref}
        aria-label={fieldProps.label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        inputMode={INPUT_MODES[kind]}
        multiline={kind === 'multiline'}
        selectTextOnFocus={isNumber}
        isInvalid={fieldProps.error !== undefined}
        style={isNumber ? styles.number : styles[kind]}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  text: {flex: 1, minWidth: 0},
  multiline: {flex: 1, minHeight: 120, textAlignVertical: 'top'},
  number: {width: 104, textAlign: 'center'},
});

export default TextField;
