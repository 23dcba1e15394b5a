import type Joi from 'joi';
import { isMessageKey, type MessageKey, type MessageParams } from './messages';

export interface Violation {
  /** Dot-separated path of the field; empty when the rule covers the whole input. */
  field: string;
  key: MessageKey;
  params: MessageParams;
}

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; violations: [Violation, ...Violation[]] };

const genericKeysByErrorType: Record<string, MessageKey> = {
  'any.required': 'generic.required',
  'string.empty': 'generic.required',
  'string.max': 'generic.tooLong',
  'object.unknown': 'generic.unknownField',
};

/** Reports a violation from a Joi `custom` rule. */
export function reportViolation(
  helpers: Joi.CustomHelpers,
  key: MessageKey,
  params: MessageParams = {},
): Joi.ErrorReport {
  return helpers.message({ custom: key }, { params });
}

function toViolation(detail: Joi.ValidationErrorItem): Violation {
  const genericKey = genericKeysByErrorType[detail.type] ?? 'generic.invalid';
  return {
    field: detail.path.join('.'),
    key: isMessageKey(detail.message) ? detail.message : genericKey,
    params: detail.context?.params ?? { limit: detail.context?.limit },
  };
}

/**
 * Validates and normalises `input`. Schemas use message keys as their Joi messages; Joi's default
 * messages are discarded because they echo the rejected value. `context` is available to rules as
 * `helpers.prefs.context`.
 */
export function validateInput<Value>(
  schema: Joi.Schema<Value>,
  input: unknown,
  context?: object,
): ValidationResult<Value> {
  const { value, error } = schema.validate(input, { abortEarly: false, context });
  if (!error) {
    return { isValid: true, value };
  }
  const violations = error.details.map(toViolation) as [Violation, ...Violation[]];
  return { isValid: false, violations };
}
