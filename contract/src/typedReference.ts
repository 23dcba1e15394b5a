import Joi from 'joi';
import { normalizeDigits } from './text';
import { reportViolation } from './validation/validate';

const SEPARATOR_RUNS = /[\s\u2010-\u2015-]+/g;
const REFERENCE_PATTERN = /^[A-Z\d][A-Z\d/_.-]{2,99}$/;

/** An agency reference as typed: `adv 7k4m 29qd` becomes `ADV-7K4M-29QD`. */
export const typedReferenceSchema: Joi.StringSchema = Joi.string()
  .trim()
  .custom((typedText: string, helpers) => {
    const reference = normalizeDigits(typedText).toUpperCase().replace(SEPARATOR_RUNS, '-');
    return REFERENCE_PATTERN.test(reference)
      ? reference
      : reportViolation(helpers, 'typedReference.invalid');
  });
