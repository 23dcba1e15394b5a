import { normalizeDigits } from './text';
import type { MessageKey } from './validation/messages';

export type ParsedAmount = { isValid: true; cents: number } | { isValid: false; key: MessageKey };

const MINUS_SIGN = '\u2212';
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/;
const MAX_DOLLAR_DIGITS = 12;

/** Formats cents as `$1,234.50`, or `−$38.50` when negative. */
export function formatMoney(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${cents < 0 ? MINUS_SIGN : ''}$${dollars}.${digits.slice(-2)}`;
}

/** Like `formatMoney`, without the decimals of a whole-dollar amount: `$500`. */
export function formatCompactMoney(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** Parses a non-negative dollar amount as typed. Ambiguous input, such as `12,50`, is invalid. */
export function parseAmount(typedText: string): ParsedAmount {
  const text = normalizeDigits(typedText)
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/^(?:AUD? ?|A)?\$\s*|\s*\$$/i, '');
  if (text === '') {
    return { isValid: false, key: 'amount.required' };
  }
  if (text.startsWith('-') || text.startsWith(MINUS_SIGN)) {
    return { isValid: false, key: 'amount.negative' };
  }
  const match = AMOUNT_PATTERN.exec(text);
  if (!match || text === '.') {
    const hasMisplacedComma = /^[\d ,.]+$/.test(text) && text.includes(',');
    return { isValid: false, key: hasMisplacedComma ? 'amount.comma' : 'amount.notNumeric' };
  }
  const dollarDigits = (match[1] ?? '').replace(/\D/g, '');
  const centDigits = match[2] ?? '';
  if (centDigits.length > 2) {
    return { isValid: false, key: 'amount.tooManyDecimals' };
  }
  if (dollarDigits.length > MAX_DOLLAR_DIGITS) {
    return { isValid: false, key: 'amount.tooLarge' };
  }
  return { isValid: true, cents: Number(dollarDigits + centDigits.padEnd(2, '0')) };
}
