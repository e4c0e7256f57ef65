import type {ReactElement} from 'react';
import type {DurationText} from '../domain/inputs';
import DurationInput from './DurationInput';
import Field, {type FieldProps} from './Field';
import type {InputProps} from './Input';

interface DurationFieldProps
  extends Omit<FieldProps, 'children'>, Pick<InputProps, 'ref'> {
  value: DurationText;
  onChange: (value: DurationText) => void;
}

const DurationField = ({
  value,
  onChange,
  ref,
  ...fieldProps
}: DurationFieldProps): ReactElement => (
  <Field {...fieldProps}>
    <DurationInput
      ref={ref}
      label={fieldProps.label}
      value={value}
      onChange={onChange}
      isInvalid={fieldProps.error !== undefined}
    />
  </Field>
);

export default DurationField;
