import { expect, test } from 'vitest';
import { validateTypedInput } from '../../test/support/formValidation';
import { incomeEstimateSchema, listLargeChanges } from './incomeEstimates';

function createEstimate(customerAmount: number, partnerAmount?: number) {
  return { financialYear: '2026-27', customerAmount, partnerAmount };
}

test.each([
  [40_000, 60_000],
  [40_000, 20_000],
  [0, 0],
])('a change from %i to %i is not large', (oldAmount, newAmount) => {
  expect(listLargeChanges(createEstimate(oldAmount), createEstimate(newAmount))).toEqual([]);
});

test.each([
  [40_000, 60_001],
  [40_000, 19_999],
  [0, 1],
])('a change from %i to %i is large', (oldAmount, newAmount) => {
  expect(listLargeChanges(createEstimate(oldAmount), createEstimate(newAmount))).toEqual([
    { field: 'customerAmount', oldAmount, newAmount },
  ]);
});

test('compares each partner’s amount alone, even when the total is unchanged', () => {
  const changes = listLargeChanges(createEstimate(90_000, 10_000), createEstimate(80_000, 20_000));

  expect(changes).toEqual([{ field: 'partnerAmount', oldAmount: 10_000, newAmount: 20_000 }]);
});

test('a first estimate is not a change', () => {
  expect(listLargeChanges(undefined, createEstimate(55_000))).toEqual([]);
});

test('the form of a partnered customer requires the partner’s amount', () => {
  const fields = { financialYear: '2026-27', customerAmount: '55000', partnerAmount: '' };

  expect(validateTypedInput(incomeEstimateSchema, fields, { hasPartner: true })).toEqual({
    message: 'Enter an amount.',
  });
});

test('the form of a single customer omits the partner’s amount', () => {
  const fields = { financialYear: '2026-27', customerAmount: '55000', partnerAmount: '' };

  expect(validateTypedInput(incomeEstimateSchema, fields, { hasPartner: false })).toEqual({
    value: createEstimate(55_000),
  });
});
