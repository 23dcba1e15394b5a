import { addDays } from '@bluewren/contract/dates';
import { findNextPayment, sumAmounts, type Payment } from '@bluewren/contract/payments';
import { expect, test } from 'vitest';
import type { Family, FamilyTemplate } from '../family';
import { createFamily } from '../sampleFamilies';
import { listPayments, redirectPayments, startAdvanceRepayment } from './ledger';

function createSampleFamily(template: FamilyTemplate) {
  return createFamily(template, '123456789T', 'password');
}

function listRowsAfterDays(family: Family, dayCount: number) {
  return listPayments(family, addDays(family.createdOn, dayCount)) as Payment[];
}

test('the typical family is next paid $612.44 in five days', () => {
  const family = createSampleFamily('typical');

  expect(findNextPayment(listRowsAfterDays(family, 0), family.createdOn)).toEqual({
    date: addDays(family.createdOn, 5),
    amountCents: 61_244,
  });
});

test('the history still has four paydays ahead a year later', () => {
  const rows = listRowsAfterDays(createSampleFamily('typical'), 365);

  expect(
    rows.filter(({ type, status }) => type === 'Family Tax Benefit' && status === 'scheduled'),
  ).toHaveLength(4);
});

test('paid rows do not change as days pass', () => {
  const family = createSampleFamily('managed');
  const paidRows = listRowsAfterDays(family, 0).filter((row) => row.status === 'paid');

  expect(listRowsAfterDays(family, 30).filter((row) => row.date < family.createdOn)).toEqual(
    paidRows,
  );
});

test.each([0, 100])('the long family has 10,000 distinct rows after %i days', (dayCount) => {
  const rows = listRowsAfterDays(createSampleFamily('long'), dayCount);

  expect([rows.length, new Set(rows.map((row) => row.id)).size]).toEqual([10_000, 10_000]);
});

test('the instalments of an advance add up to the advance', () => {
  const family = createSampleFamily('typical');
  startAdvanceRepayment(family, { totalCents: 20_000, instalmentCents: 3850 });

  const repayments = listRowsAfterDays(family, 365).filter(
    ({ type, date }) => type === 'Advance repayment' && date > family.createdOn,
  );

  expect(sumAmounts(repayments)).toBe(-20_000);
});

test('a change of account applies only to later payments', () => {
  const family = createSampleFamily('typical');
  redirectPayments(family, '9001');

  const payments = listRowsAfterDays(family, 0).filter((row) => row.type === 'Family Tax Benefit');

  expect(new Set(payments.map((row) => `${row.status} ${row.accountEnding}`))).toEqual(
    new Set(['paid 4821', 'scheduled 9001']),
  );
});
