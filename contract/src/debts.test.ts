import { expect, test } from 'vitest';
import { computeFinishDate, type Debt } from './debts';

const debt: Debt = {
  id: 'debt-1',
  description: 'Overpayment',
  originalAmountCents: 96000,
  balanceCents: 4800,
  repaymentPerFortnightCents: 2400,
  nextDeduction: '2027-01-12',
};

test.each([
  [1, '2027-01-12'],
  [2400, '2027-01-12'],
  [2401, '2027-01-26'],
  [4800, '2027-01-26'],
  [60000, '2027-12-14'],
])('a balance of %i cents at $24 a fortnight finishes on %s', (balanceCents, expectedDate) => {
  expect(computeFinishDate({ ...debt, balanceCents })).toBe(expectedDate);
});

test.each<[string, Partial<Debt>]>([
  ['no deduction is scheduled', { nextDeduction: null }],
  ['the rate is zero', { repaymentPerFortnightCents: 0 }],
  ['repayment takes over 100 years', { balanceCents: 1e10, repaymentPerFortnightCents: 1 }],
])('projects no finish date when %s', (_condition, overrides) => {
  expect(computeFinishDate({ ...debt, ...overrides })).toBeNull();
});
