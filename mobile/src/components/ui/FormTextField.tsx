import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur'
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
  error,
  ref,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useImperativeHandle(registerInput, () => inputRef.current, []);

  return (
    <TextField
      ref={inputRef}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
