import type { Payment } from '@bluewren/contract/payments';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createPayment } from '../../../test/support/paymentRows';
import { createI18n } from '../../i18n/createI18n';
import { createPaymentCsv } from './paymentCsv';

const { t } = createI18n('en');

function createCsv(fields: Partial<Payment>) {
  return createPaymentCsv(t, [createPayment(fields)], '2027-01-08');
}

function parseRow(fields: Partial<Payment>) {
  return parse<Record<string, string>>(createCsv(fields), { bom: true, columns: true })[0];
}

test('starts with a byte order mark', () => {
  expect(createCsv({})).toMatch(/^\ufeffDate,Type,/);
});

test.each(['=SUM(A1)', '+1+1', '-1.00+A1', '@A1', '＝A1', '=A1\nsecond line'])(
  'the description %j is not a formula',
  (description) => {
    expect(parseRow({ description })?.Description).toBe(`'${description}`);
  },
);

test('a line label is not a formula', () => {
  const row = parseRow({ lines: [{ label: '=A1', amountCents: 100 }] });

  expect(row?.['How it adds up']).toBe("'=A1 $1.00");
});

test.each(['<b>x</b>', 'Nguyễn, "李明"\nO’Brien'])(
  'the description %j is unchanged',
  (description) => {
    expect(parseRow({ description })?.Description).toBe(description);
  },
);

test('a negative amount is an unquoted number', () => {
  expect(createCsv({ amountCents: -123_405 })).toContain(',-1234.05,-1234.05,');
});

test('a cancelled payment is listed and marked, but not counted', () => {
  expect(parseRow({ status: 'cancelled', amountCents: 8400 })).toMatchObject({
    Status: 'Cancelled',
    Amount: '84.00',
    'Counted in total': '0.00',
  });
});
