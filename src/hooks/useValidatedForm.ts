import { validateInput } from '@bluewren/contract/validation/validate';
import type Joi from 'joi';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateViolation } from '../i18n/translateViolation';

interface ValidatedFormOptions<Fields, Value> {
  schema: Joi.Schema<Value>;
  defaultValues: DefaultValues<Fields>;
  /** Passed to the schema's rules, for limits that depend on the customer's records. */
  context?: object;
}

/** A form whose submit handler receives the value that `schema` normalised. */
export function useValidatedForm<Fields extends FieldValues, Value>({
  schema,
  defaultValues,
  context,
}: ValidatedFormOptions<Fields, Value>): UseFormReturn<Fields, unknown, Value> {
  const { t } = useTranslation();
  return useForm<Fields, unknown, Value>({
    defaultValues,
    resolver(fields) {
      const result = validateInput(schema, fields, context);
      if (result.isValid) {
        return { values: result.value, errors: {} };
      }
      const errors: FieldErrors<Fields> = {};
      for (const violation of result.violations) {
        if (!get(errors, violation.field)) {
          set(errors, violation.field, {
            type: violation.key,
            message: translateViolation(t, violation),
          });
        }
      }
      return { values: {}, errors };
    },
  });
}
