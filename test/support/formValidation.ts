import { TYPED_INPUT_CONTEXT } from '@bluewren/contract/amountSchemas';
import { formatMessage } from '@bluewren/contract/validation/messages';
import { validateInput } from '@bluewren/contract/validation/validate';
import type Joi from 'joi';

/** Validates `input` as a form does, and returns its value or the first message. */
export function validateTypedInput(schema: Joi.Schema, input: unknown, context?: object) {
  const result = validateInput(schema, input, { ...context, ...TYPED_INPUT_CONTEXT });
  if (result.isValid) {
    return { value: result.value };
  }
  const [{ key, params }] = result.violations;
  return { message: formatMessage(key, params) };
}
