import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  /** The path of a string value. */
  name: FieldPath<Values>;
  /** Another field to validate whenever this one is validated. */
  dependentName?: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  dependentName,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });

  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
