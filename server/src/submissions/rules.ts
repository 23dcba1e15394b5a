import {
  formatMessage,
  type MessageKey,
  type MessageParams,
} from '@bluewren/contract/validation/messages';
import { validateInput } from '@bluewren/contract/validation/validate';
import type Joi from 'joi';
import { HttpError } from '../http/HttpError';
import { formatViolation } from '../http/validation';

export function createRuleError(key: MessageKey, params?: MessageParams): HttpError {
  return new HttpError(422, formatMessage(key, params));
}

/** Applies the rules of `schema` that depend on the validation context `limits`; throws a 422. */
export function enforceLimits(schema: Joi.Schema, body: unknown, limits: object): void {
  const result = validateInput(schema, body, limits);
  if (!result.isValid) {
    throw new HttpError(422, formatViolation(result.violations[0]));
  }
}
