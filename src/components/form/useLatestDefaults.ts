import { useEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { isEqualJson } from '../../services/submissions/isEqualJson';

/**
 * Applies changed `defaultValues` to the unedited fields, so that a form prefilled from a saved
 * record does not submit values that a refresh has replaced. Returns the defaults in effect.
 */
export function useLatestDefaults<Fields extends FieldValues, Value>(
  form: UseFormReturn<Fields, unknown, Value>,
  defaultValues: Fields,
  isEnabled: boolean,
): Fields {
  const [appliedDefaults, setAppliedDefaults] = useState(defaultValues);
  useEffect(() => {
    if (!isEnabled || isEqualJson(defaultValues, appliedDefaults)) {
      return;
    }
    for (const name of Object.keys(defaultValues) as FieldPath<Fields>[]) {
      if (isEqualJson(form.getValues(name), appliedDefaults[name])) {
        form.setValue(name, defaultValues[name]);
      }
    }
    setAppliedDefaults(defaultValues);
  }, [form, defaultValues, appliedDefaults, isEnabled]);
  return appliedDefaults;
}
