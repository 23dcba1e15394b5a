import { parseAmount } from '@bluewren/contract/money';
import type { Payment } from '@bluewren/contract/payments';
import { normalizeDigits } from '@bluewren/contract/text';
import { reportViolation } from '@bluewren/contract/validation/validate';
import Joi from 'joi';
import { foldSearchText } from '../search/foldSearchText';

type PaymentMatcher = (payment: Payment) => boolean;

const MAX_SEARCH_LENGTH = 100;
const LEADING_SIGN = /^(\$?)[-+\u2212\u2013]\s*/;
const DECIMAL_PART = /[.\u066b]\d/;

function removeSign(text: string): string {
  return normalizeDigits(text).replace(LEADING_SIGN, '$1');
}

/** Matches the amount of a row or of one of its lines. `612` matches any cents; `612.44` is exact. */
function createAmountMatcher(text: string): PaymentMatcher | undefined {
  const amount = parseAmount(removeSign(text));
  if (!amount.isValid) {
    return undefined;
  }
  const maxCents = amount.cents + (DECIMAL_PART.test(text) ? 0 : 99);
  const hasAmount = ({ amountCents }: { amountCents: number }): boolean =>
    Math.abs(amountCents) >= amount.cents && Math.abs(amountCents) <= maxCents;
  return (payment) => hasAmount(payment) || (payment.lines?.some(hasAmount) ?? false);
}

function createWordMatcher(word: string): PaymentMatcher {
  // Rows repeat a few distinct texts, and folding costs far more than a lookup.
  const resultsByText = new Map<string, boolean>();
  const hasWord = (text: string): boolean => {
    const isMatch = resultsByText.get(text) ?? foldSearchText(text).includes(word);
    resultsByText.set(text, isMatch);
    return isMatch;
  };
  return ({ type, description, lines }) =>
    hasWord(type) || hasWord(description) || (lines?.some((line) => hasWord(line.label)) ?? false);
}

function createTermMatcher(term: string): PaymentMatcher {
  const matchesWord = createWordMatcher(term);
  const matchesAmount = createAmountMatcher(term);
  return matchesAmount ? (payment) => matchesAmount(payment) || matchesWord(payment) : matchesWord;
}

/** Matches rows that have every word or amount in `searchText`, in any order. */
export function createSearchMatcher(searchText: string): PaymentMatcher {
  const text = foldSearchText(searchText);
  // An amount such as `$ 1 200.50` spans several terms.
  const matchesWholeAmount = createAmountMatcher(text);
  const termMatchers = (text.match(/\S+/g) ?? []).map(createTermMatcher);
  return (payment) =>
    matchesWholeAmount?.(payment) || termMatchers.every((matches) => matches(payment));
}

/** Refuses an ambiguous amount such as `12,50`, which would otherwise match nothing. */
export const searchTextSchema: Joi.StringSchema = Joi.string()
  .trim()
  .allow('')
  .max(MAX_SEARCH_LENGTH)
  .custom((text: string, helpers) => {
    const amount = parseAmount(removeSign(text));
    return !amount.isValid && ['amount.comma', 'amount.tooManyDecimals'].includes(amount.key)
      ? reportViolation(helpers, amount.key)
      : text;
  });
