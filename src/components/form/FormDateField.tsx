import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from '../fields/DateField';
import type { FormBinding } from '../fields/FormTextField';
import { FieldAnchor } from './FieldAnchor';

interface FormDateFieldProps<Fields extends FieldValues, Value>
  extends FormBinding<Fields, Value>, Omit<DateFieldProps, 'value' | 'onChange' | 'error'> {
  /** A field whose rules depend on this one, and which is revalidated with it. */
  dependentName?: FieldPath<Fields>;
}

export function FormDateField<Fields extends FieldValues, Value>({
  control,
  name,
  dependentName,
  ...fieldProps
}: FormDateFieldProps<Fields, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <FieldAnchor ref={field.ref}>
      <DateField
        {...fieldProps}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FieldAnchor>
  );
}
