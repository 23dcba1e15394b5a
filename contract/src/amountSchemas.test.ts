import fc from 'fast-check';
import { expect, test } from 'vitest';
import { validateTypedInput } from '../../test/support/formValidation';
import { createCentsSchema, createWholeDollarsSchema } from './amountSchemas';
import { formatMoney } from './money';
import { validateInput } from './validation/validate';

const centsSchema = createCentsSchema(100).required();
const dollarsSchema = createWholeDollarsSchema(9_999_999).required();

test.each(['55,000', '$55000', '55 000', '55000.00', '٥٥٠٠٠', '５５０００', ' 55000 '])(
  'reads %j as 55000 dollars',
  (text) => {
    expect(validateTypedInput(dollarsSchema, text)).toEqual({ value: 55_000 });
  },
);

test.each([0, 9_999_999])('accepts the boundary of %i dollars', (dollars) => {
  expect(validateTypedInput(dollarsSchema, String(dollars))).toEqual({ value: dollars });
});

test.each([
  ['55000.50', 'Enter whole dollars, without cents.'],
  ['-1', 'Enter the amount without a minus sign.'],
  ['1e5', 'Use only numbers, like 250 or 1,200.'],
  ['10000000', 'Up to $9,999,999'],
])('refuses %j as whole dollars and names the cause', (text, message) => {
  expect(validateTypedInput(dollarsSchema, text)).toEqual({ message });
});

test.each([
  ['19.99', 1999],
  ['$1,200.5', 120_050],
  ['1', 100],
])('reads %j as %i cents', (text, value) => {
  expect(validateTypedInput(centsSchema, text)).toEqual({ value });
});

test.each([
  ['12,50', /Use a full stop for cents/],
  ['1.234', /no more than 2 digits/],
  ['0.99', /at least \$1\./],
  [' ', /Enter an amount/],
])('refuses %j as cents and names the cause', (text, expectedMessage) => {
  expect(validateTypedInput(centsSchema, text).message).toMatch(expectedMessage);
});

test('reads every formatted amount back as the same cents', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 999_999_999 }), (value) => {
      expect(validateTypedInput(centsSchema, formatMoney(value))).toEqual({ value });
    }),
  );
});

test('refuses a string outside a form, where its unit is ambiguous', () => {
  expect(validateInput(centsSchema, '500').isValid).toBe(false);
});
