import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { FieldProps } from '../fields/FieldFrame';
import type { FormBinding } from '../fields/FormTextField';
import type { ChoiceOption } from './choiceOption';
import { DialogSelect } from './DialogSelect';
import { FieldAnchor } from './FieldAnchor';
import { WheelSelect } from './WheelSelect';

interface FormSelectFieldProps<Fields extends FieldValues, Value>
  extends FormBinding<Fields, Value>, Omit<FieldProps, 'error'> {
  options: ChoiceOption[];
  placeholder?: string;
}

/** The platform's picker, bound to a string field that is empty until an option is chosen. */
export function FormSelectField<Fields extends FieldValues, Value>({
  control,
  name,
  placeholder,
  ...fieldProps
}: FormSelectFieldProps<Fields, Value>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;
  return (
    <FieldAnchor ref={field.ref}>
      <Select
        {...fieldProps}
        placeholder={placeholder ?? t('form.chooseOne')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FieldAnchor>
  );
}
