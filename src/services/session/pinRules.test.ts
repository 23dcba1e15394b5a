import { expect, test } from 'vitest';
import { findPinWeakness } from './pinRules';

test.each([
  ['1234', 'sequence'],
  ['4321', 'sequence'],
  ['6789', 'sequence'],
  ['0123', 'sequence'],
  ['7890', 'sequence'],
  ['0000', 'repeatedDigit'],
  ['1111', 'repeatedDigit'],
  ['1212', 'repeatedPair'],
])('refuses %s as a %s', (pin, expected) => {
  expect(findPinWeakness(pin)).toBe(expected);
});

test.each(['2580', '1357', '0071'])('accepts %s', (pin) => {
  expect(findPinWeakness(pin)).toBeNull();
});
