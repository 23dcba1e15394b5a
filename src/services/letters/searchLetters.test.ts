import type { Letter } from '@bluewren/contract/letters';
import { expect, test } from 'vitest';
import { searchLetters } from './searchLetters';

const letters = [
  { id: 'benefit', subject: 'Your Family Tax Benefit for 2026–27', issuedAt: '12 July 2026' },
  { id: 'care', subject: 'An Nguyễn’s child care (100%)', issuedAt: '3 March 2025' },
] as Letter[];

test.each([
  ['  ', ['benefit', 'care']],
  ['BENEFIT family', ['benefit']],
  ['2026-27', ['benefit']],
  ['2026/27', ['benefit']],
  ["nguyen's", ['care']],
  ['march ٢٠٢٥', ['care']],
  ['(100%', ['care']],
  ['.*', []],
  ['benefit march', []],
])('the query "%s" finds %j', (query, expectedIds) => {
  const matches = searchLetters(letters, query, (letter) => letter.issuedAt);

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});
