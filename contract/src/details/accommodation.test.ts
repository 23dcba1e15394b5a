import { expect, test } from 'vitest';
import { TYPED_INPUT_CONTEXT } from '../amountSchemas';
import { validateInput } from '../validation/validate';
import { accommodationSchema } from './accommodation';

function validateFields(accommodationType: string, rentFortnightlyCents: string) {
  const fields = { accommodationType, rentFortnightlyCents };
  return validateInput(accommodationSchema, fields, TYPED_INPUT_CONTEXT);
}

test.each([
  ['rent', '$1,200.5', 120050],
  ['board', '19.99', 1999],
  ['own', '920', null],
  ['other', 'not an amount', null],
])('type %s with rent %j gives %j cents', (accommodationType, typedRent, rentFortnightlyCents) => {
  expect(validateFields(accommodationType, typedRent)).toEqual({
    isValid: true,
    value: { accommodationType, rentFortnightlyCents },
  });
});

test.each([
  ['', '', 'accommodation.typeRequired'],
  ['rent', '', 'amount.required'],
  ['rent', '0', 'amountLimit.minimum'],
  ['rent', '20000.01', 'amountLimit.maximum'],
  ['board', '12,50', 'amount.comma'],
])('refuses type %j with rent %j with %s', (accommodationType, typedRent, key) => {
  expect(validateFields(accommodationType, typedRent)).toHaveProperty('violations.0.key', key);
});
