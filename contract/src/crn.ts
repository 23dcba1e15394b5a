import Joi from 'joi';
import { removeSeparators } from './text';
import { reportViolation } from './validation/validate';

const CRN_PATTERN = /^\d{9}[A-Z]$/;
const CHECK_LETTERS = 'XVTSLKJHCBA';

export function normalizeCrn(typedText: string): string {
  return removeSeparators(typedText).toUpperCase();
}

/** Computes the check letter of nine `digits`, weighted 512, 256 … 2. The rule is unofficial. */
export function computeCheckLetter(digits: string): string {
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * 2 ** (9 - index),
    0,
  );
  return CHECK_LETTERS.charAt(weightedSum % 11);
}

/** True when `typedText` is a complete CRN whose last letter is not its check letter. */
export function hasCheckLetterMismatch(typedText: string): boolean {
  const crn = normalizeCrn(typedText);
  return CRN_PATTERN.test(crn) && !crn.endsWith(computeCheckLetter(crn.slice(0, 9)));
}

export const crnSchema: Joi.StringSchema = Joi.string()
  .custom((typedText: string, helpers) => {
    const crn = normalizeCrn(typedText);
    return CRN_PATTERN.test(crn) ? crn : reportViolation(helpers, 'crn.invalid');
  })
  .messages({ 'string.empty': 'crn.required', 'any.required': 'crn.required' });

/** Groups a complete or partial CRN as `123 456 789T`. */
export function formatCrn(typedText: string): string {
  const crn = normalizeCrn(typedText);
  return [crn.slice(0, 3), crn.slice(3, 6), crn.slice(6)].filter(Boolean).join(' ');
}
