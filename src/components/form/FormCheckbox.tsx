import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceRow } from '../ChoiceRow';
import { FieldError } from '../fields/FieldError';
import type { FormBinding } from '../fields/FormTextField';
import { FieldAnchor } from './FieldAnchor';

interface FormCheckboxProps<Fields extends FieldValues, Value> extends FormBinding<Fields, Value> {
  label: string;
  description?: string;
}

/** One checkbox bound to a boolean field. */
export function FormCheckbox<Fields extends FieldValues, Value>({
  control,
  name,
  ...rowProps
}: FormCheckboxProps<Fields, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <FieldAnchor ref={field.ref}>
      <ChoiceRow
        {...rowProps}
        role="checkbox"
        isChecked={field.value}
        onPress={() => field.onChange(!field.value)}
      />
      {error !== undefined && <FieldError message={error} />}
    </FieldAnchor>
  );
}
