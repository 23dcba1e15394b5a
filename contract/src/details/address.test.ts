import { expect, test } from 'vitest';
import { validateInput } from '../validation/validate';
import { addressSchema } from './address';

const address = { line1: '3/48 Example Road', suburb: 'Gillen', state: 'NT', postcode: '0870' };

test.each([
  ['postcode', '0870', '0870'],
  ['postcode', ' 0870 ', '0870'],
  ['postcode', '٠٨٧٠', '0870'],
  ['postcode', '０８７０', '0870'],
  ['state', 'nsw', 'NSW'],
  ['suburb', ' O’Connor ', 'O’Connor'],
])('normalises %s %j to %j', (field, typedText, expectedValue) => {
  expect(validateInput(addressSchema, { ...address, [field]: typedText })).toEqual({
    isValid: true,
    value: { ...address, [field]: expectedValue },
  });
});

test.each([
  ['postcode', '870', 'address.postcodeInvalid'],
  ['postcode', '21500', 'address.postcodeInvalid'],
  ['postcode', '2OOO', 'address.postcodeInvalid'],
  ['postcode', '', 'address.postcodeInvalid'],
  ['state', '', 'address.stateRequired'],
  ['state', 'XYZ', 'address.stateRequired'],
  ['line1', '   ', 'address.line1Required'],
  ['line1', '1 Main\u0000 Street', 'generic.hiddenCharacter'],
  ['suburb', 'x'.repeat(61), 'generic.tooLong'],
])('refuses %s %j with %s', (field, typedText, key) => {
  expect(validateInput(addressSchema, { ...address, [field]: typedText })).toHaveProperty(
    'violations.0',
    expect.objectContaining({ field, key }),
  );
});
