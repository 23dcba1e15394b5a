import fc from 'fast-check';
import { expect, test } from 'vitest';
import { crnSchema, formatCrn, hasCheckLetterMismatch } from './crn';
import { validateInput } from './validation/validate';

test.each([
  '123 456 789t',
  '123-456-789-T',
  '  123456789T\n',
  '123\u00a0456\u2013789T',
  '١٢٣٤٥٦٧٨٩T',
  '１２３４５６７８９ｔ',
])('normalises the CRN %j', (typedText) => {
  expect(validateInput(crnSchema, typedText)).toEqual({ isValid: true, value: '123456789T' });
});

test.each(['123456789', '12345678T', '1234567890', '123456789TT', 'T123456789', '123456789/'])(
  'rejects the CRN %j',
  (typedText) => {
    expect(validateInput(crnSchema, typedText)).toMatchObject({
      violations: [{ key: 'crn.invalid' }],
    });
  },
);

test.each([
  ['123456789T', false],
  ['307 111 942h', false],
  ['123456789A', true],
  ['123 456', false],
])('reports a check letter mismatch for %j as %s', (typedText, expected) => {
  expect(hasCheckLetterMismatch(typedText)).toBe(expected);
});

test('accepts a CRN whose check letter does not match', () => {
  expect(validateInput(crnSchema, '123456789A').isValid).toBe(true);
});

test.each([
  ['1234', '123 4'],
  ['123 ', '123'],
  [' 123-456-789-t ', '123 456 789T'],
])('groups %j as %j', (typedText, expected) => {
  expect(formatCrn(typedText)).toBe(expected);
});

test('groups a typed CRN and a pasted CRN identically', () => {
  const property = fc.property(fc.stringMatching(/^\d{9}[a-zA-Z]$/), (crn) => {
    const typedText = [...crn].reduce((text, character) => formatCrn(text + character), '');
    expect(typedText).toBe(formatCrn(crn));
  });
  fc.assert(property, { seed: 1 });
});
