import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceRow } from '../ChoiceRow';
import { FieldFrame, type FieldProps } from '../fields/FieldFrame';
import type { FormBinding } from '../fields/FormTextField';
import type { ChoiceOption } from './choiceOption';
import { FieldAnchor } from './FieldAnchor';

interface FormChoiceGroupProps<Fields extends FieldValues, Value>
  extends FormBinding<Fields, Value>, Omit<FieldProps, 'error'> {
  /** A `radio` field holds one option's value; a `checkbox` field holds an array of them. */
  role: 'radio' | 'checkbox';
  options: ChoiceOption[];
}

export function FormChoiceGroup<Fields extends FieldValues, Value>({
  control,
  name,
  role,
  options,
  ...fieldProps
}: FormChoiceGroupProps<Fields, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const isRadio = role === 'radio';
  const checkedValues: string[] = isRadio ? [field.value] : field.value;

  function toggleValue(toggledValue: string): string[] {
    return options
      .map(({ value }) => value)
      .filter((value) =>
        value === toggledValue ? !checkedValues.includes(value) : checkedValues.includes(value),
      );
  }

  return (
    <FieldAnchor ref={field.ref}>
      <FieldFrame {...fieldProps} error={fieldState.error?.message}>
        <View role={isRadio ? 'radiogroup' : 'group'} aria-label={fieldProps.label}>
          {options.map(({ value, label, description }) => (
            <ChoiceRow
              key={value}
              role={role}
              label={label}
              description={description}
              isChecked={checkedValues.includes(value)}
              onPress={() => field.onChange(isRadio ? value : toggleValue(value))}
            />
          ))}
        </View>
      </FieldFrame>
    </FieldAnchor>
  );
}
