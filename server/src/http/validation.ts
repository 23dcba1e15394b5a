import { formatMessage } from '@bluewren/contract/validation/messages';
import { validateInput, type Violation } from '@bluewren/contract/validation/validate';
import type { FastifySchemaCompiler } from 'fastify';
import type Joi from 'joi';
import { createNotFoundError, HttpError } from './HttpError';

/** Formats `violation` as a `reason`. Generic messages are prefixed with the field's name. */
export function formatViolation({ field, key, params }: Violation): string {
  const message = formatMessage(key, params);
  return key.startsWith('generic.') ? `${field || 'request'}: ${message}` : message;
}

/** Lets routes declare Joi schemas. An invalid path parameter is a 404, anything else a 400. */
export const compileValidator: FastifySchemaCompiler<Joi.Schema> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const result = validateInput(schema, input);
    if (result.isValid) {
      return { value: result.value };
    }
    if (httpPart === 'params') {
      return { error: createNotFoundError() };
    }
    return { error: new HttpError(400, formatViolation(result.violations[0])) };
  };
