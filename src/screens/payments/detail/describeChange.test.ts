import { sumAmounts, type Payment } from '@bluewren/contract/payments';
import { expect, test } from 'vitest';
import { createHistory } from '../../../../test/support/paymentHistory';
import { createPayment } from '../../../../test/support/paymentRows';
import { createI18n } from '../../../i18n/createI18n';
import { createDateFormatter } from '../../../i18n/dateFormatter';
import { findPaymentChange } from '../../../services/payments/paymentChange';
import { describeChange } from './describeChange';

const { t } = createI18n('en');

function createItemisedPayment(date: string, centsByLabel: Record<string, number>) {
  const lines = Object.entries(centsByLabel).map(([label, amountCents]) => ({
    label,
    amountCents,
  }));
  return createPayment({ date, lines, amountCents: sumAmounts(lines) });
}

function explainPayment(payment: Payment, otherPayments: Payment[]) {
  const change = findPaymentChange(createHistory([payment, ...otherPayments]), payment);
  return change && describeChange(t, createDateFormatter('en'), change);
}

const previous = createItemisedPayment('2026-06-20', { 'Part A': 40_000, Repayment: -2400 });

test.each<[Record<string, number>, string]>([
  [{ 'Part A': 40_000, Repayment: -2400 }, 'Nothing has changed since 20 June 2026.'],
  [{ 'Part A': 38_180, Repayment: -2400 }, 'Part A went down by $18.20.'],
  [{ 'Part A': 40_000, Repayment: -3000 }, 'Repayment went up by $6.00.'],
  [{ 'Part A': 40_000 }, 'Repayment of $24.00 is not in this payment.'],
  [{ 'Part A': 40_000, Repayment: -2400, Tax: -500 }, 'Tax of $5.00 starts with this payment.'],
  [
    { 'Part A': 40_100, Repayment: -2500 },
    'Part A went up by $1.00 and Repayment went up by $1.00.',
  ],
  [
    { 'Part A': 40_100, 'Part B': 9000 },
    'Part B of $90.00 starts with this payment, Repayment of $24.00 is not in this payment and 1 other amount changed.',
  ],
])('the lines %j read "%s"', (centsByLabel, sentence) => {
  expect(explainPayment(createItemisedPayment('2026-07-04', centsByLabel), [previous])).toBe(
    sentence,
  );
});

test('names the part of a change that the lines do not account for', () => {
  const payment = { ...previous, id: 'next', date: '2026-07-04', amountCents: 37_000 };

  expect(explainPayment(payment, [previous])).toBe(
    'Other amount of $6.00 starts with this payment.',
  );
});

test('invents no reason when a payment has no lines', () => {
  expect(explainPayment(createPayment({ date: '2026-07-04' }), [previous])).toBe(
    'It was $376.00 on 20 June 2026, and the agency has not given a breakdown to compare.',
  );
});

test('does not compare with cancelled, later or differently typed rows', () => {
  const otherPayments = [
    createPayment({ status: 'cancelled' }),
    createPayment({ date: '2026-08-01' }),
    createPayment({ type: 'Advance' }),
    createPayment({ kind: 'transaction' }),
  ];

  expect(explainPayment(createPayment({ date: '2026-07-04' }), otherPayments)).toBeUndefined();
});

test('compares with the same child’s payment when a type is paid twice on a day', () => {
  const otherPayments = [
    createPayment({ description: 'Mia', amountCents: 100 }),
    createPayment({ description: 'Noah', amountCents: 200 }),
  ];
  const payment = createPayment({ date: '2026-07-04', description: 'Noah', amountCents: 200 });

  expect(explainPayment(payment, otherPayments)).toBe('Nothing has changed since 10 March 2026.');
});
