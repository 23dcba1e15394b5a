import Joi from 'joi';
import { removeSeparators } from '../text';
import type { MessageKey } from '../validation/messages';
import { reportViolation } from '../validation/validate';

/** A required number that may be typed in groups. It stays a string, to keep leading zeros. */
export function createDigitsSchema(pattern: RegExp, messageKey: MessageKey): Joi.StringSchema {
  return Joi.string()
    .custom((typedText: string, helpers) => {
      const digits = removeSeparators(typedText);
      return pattern.test(digits) ? digits : reportViolation(helpers, messageKey);
    })
    .required()
    .messages({ '*': messageKey });
}
