import Joi from 'joi';
import { formatCompactMoney, parseAmount } from './money';
import { reportViolation } from './validation/validate';

/** Validation context of a form, where an amount is text in dollars. The API takes only numbers. */
export const TYPED_INPUT_CONTEXT = { isTypedInput: true } as const;

/** A number of units worth `centsPerUnit` each, which a form supplies as typed dollars. */
function createAmountSchema(centsPerUnit: number): Joi.NumberSchema {
  const extendedJoi: Joi.Root = Joi.extend({
    type: 'number',
    base: Joi.number(),
    prepare(input: unknown, helpers: Joi.CustomHelpers) {
      if (typeof input !== 'string') {
        return { value: input };
      }
      if (!helpers.prefs.context?.isTypedInput) {
        return { errors: [reportViolation(helpers, 'generic.invalid')] };
      }
      if (input.trim() === '') {
        return { value: undefined };
      }
      const amount = parseAmount(input);
      return amount.isValid
        ? { value: amount.cents / centsPerUnit }
        : { errors: [reportViolation(helpers, amount.key)] };
    },
  });
  return extendedJoi.number().min(0).integer().messages({
    'any.required': 'amount.required',
    'number.min': 'amount.negative',
    'number.unsafe': 'amount.tooLarge',
  });
}

/** Whole cents, at least `minCents`. */
export function createCentsSchema(minCents: number): Joi.NumberSchema {
  return createAmountSchema(1).custom((cents: number, helpers) =>
    cents >= minCents
      ? cents
      : reportViolation(helpers, 'amountLimit.minimum', { minimum: formatCompactMoney(minCents) }),
  );
}

/** Whole dollars, from 0 to `maxDollars`. */
export function createWholeDollarsSchema(maxDollars: number): Joi.NumberSchema {
  return createAmountSchema(100)
    .custom((dollars: number, helpers) =>
      dollars <= maxDollars ? dollars : reportOverMaximum(helpers, maxDollars * 100),
    )
    .messages({ 'number.integer': 'amountLimit.wholeDollars' });
}

export function reportOverMaximum(helpers: Joi.CustomHelpers, maxCents: number): Joi.ErrorReport {
  return reportViolation(helpers, 'amountLimit.maximum', { maximum: formatCompactMoney(maxCents) });
}
