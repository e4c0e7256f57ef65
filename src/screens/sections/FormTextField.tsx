import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import TextField, {type TextFieldProps} from '../../components/TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement => {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

export default FormTextField;
