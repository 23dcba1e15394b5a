import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormBinding<Fields extends FieldValues, Value> {
  control: Control<Fields, unknown, Value>;
  name: FieldPath<Fields>;
}

type FormTextFieldProps<Fields extends FieldValues, Value> = FormBinding<Fields, Value> &
  Omit<TextFieldProps, 'value' | 'error'>;

/** A `TextField` bound to one field of a react-hook-form form. */
export function FormTextField<Fields extends FieldValues, Value>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Fields, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
