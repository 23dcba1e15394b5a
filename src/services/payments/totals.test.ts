import { addDays } from '@bluewren/contract/dates';
import { PAYMENT_KINDS, PAYMENT_STATUSES, type Payment } from '@bluewren/contract/payments';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createHistory } from '../../../test/support/paymentHistory';
import { createI18n } from '../../i18n/createI18n';
import { createChartBars } from './chartBars';
import { splitIntoPeriods } from './chartPeriods';
import {
  EMPTY_FILTER,
  getFilterRange,
  listRangePresets,
  selectPayments,
  type HistoryQuery,
} from './historyFilter';
import { createHistoryRows, getNetCents, sumCashFlow } from './historyRows';
import { createPaymentCsv } from './paymentCsv';
import { HISTORY_SECTIONS } from './paymentStatus';

const { t } = createI18n('en');
const TYPES = ['Family Tax Benefit', 'Card purchase', '=1+1'];

const dateArbitrary = fc
  .oneof(fc.integer({ min: -40, max: 40 }), fc.integer({ min: -6000, max: 400 }))
  .map((dayCount) => addDays('2026-07-01', dayCount));

const paymentArbitrary: fc.Arbitrary<Payment> = fc.record({
  id: fc.uuid(),
  kind: fc.constantFrom(...PAYMENT_KINDS),
  type: fc.constantFrom(...TYPES),
  description: fc.string({ unit: fc.constantFrom(...'a,;"\n\r=-李') }),
  date: dateArbitrary,
  amountCents: fc.integer({ min: -10_000_000_000, max: 10_000_000_000 }),
  status: fc.constantFrom(...PAYMENT_STATUSES),
});

const queryArbitrary: fc.Arbitrary<HistoryQuery> = fc.record({
  section: fc.constantFrom(...HISTORY_SECTIONS),
  today: dateArbitrary,
  filter: fc
    .tuple(
      fc.constantFrom(...listRangePresets('past')),
      dateArbitrary,
      fc.nat(900),
      fc.subarray(TYPES),
    )
    .map(([preset, from, dayCount, types]) => ({
      ...EMPTY_FILTER,
      preset,
      from,
      to: addDays(from, dayCount),
      types,
    })),
});

function sumNumbers(numbers: number[]) {
  return numbers.reduce((total, number) => total + number, 0);
}

/** The counting rule, restated over the unfiltered rows. */
function computeExpectedCents(allPayments: Payment[], { section, filter, today }: HistoryQuery) {
  const range = getFilterRange(filter, today);
  const counted = allPayments.filter(({ kind, type, status, date }) => {
    const isCountedBySection = {
      upcoming: kind === 'payment' && status === 'scheduled' && date >= today,
      past: kind === 'payment' && status === 'paid',
      transactions: kind === 'transaction' && status === 'paid',
    };
    const isInRange = !range || (date >= range.from && date <= range.to);
    return (
      isCountedBySection[section] &&
      isInRange &&
      (filter.types.length === 0 || filter.types.includes(type))
    );
  });
  return sumNumbers(counted.map((payment) => payment.amountCents));
}

function expectTotalsToAgree(allPayments: Payment[], query: HistoryQuery) {
  const history = createHistory(allPayments);
  const payments = selectPayments(history, query);
  const headings = createHistoryRows(payments, query.today, Infinity).filter(
    (row) => row.kind === 'month',
  );
  const bars = createChartBars(history, query, payments, 12);
  const csvRows: Record<'Date' | 'Counted in total', string>[] = parse(
    createPaymentCsv(t, payments, query.today),
    { bom: true, columns: true },
  );
  const sumCsvCents = (from: string, to: string) =>
    sumNumbers(
      csvRows
        .filter((row) => row.Date >= from && row.Date <= to)
        .map((row) => Number(row['Counted in total'].replace('.', ''))),
    );
  const expectedCents = computeExpectedCents(allPayments, query);

  expect({
    total: getNetCents(sumCashFlow(payments, query.today)),
    headings: sumNumbers(headings.map((heading) => heading.totalCents)),
    bars: sumNumbers(bars.map(getNetCents)),
    csv: sumCsvCents('0000', '9999'),
  }).toEqual({
    total: expectedCents,
    headings: expectedCents,
    bars: expectedCents,
    csv: expectedCents,
  });
  expect(headings.map((heading) => heading.totalCents)).toEqual(
    headings.map(({ month }) => sumCsvCents(`${month}-01`, `${month}-31`)),
  );
  expect(bars.map(getNetCents)).toEqual(
    bars.map(({ period }) => sumCsvCents(period.from, period.to)),
  );
}

test('the total, month headings, chart and CSV agree to the cent', () => {
  const historyArbitrary = fc.array(paymentArbitrary, { maxLength: 200, size: 'max' });

  fc.assert(fc.property(historyArbitrary, queryArbitrary, expectTotalsToAgree), {
    seed: 20_260_701,
    numRuns: 500,
  });
});

test.each([
  ['2026-07-01', '2026-07-07', 'day', 7],
  ['2026-07-01', '2026-07-31', 'week', 5],
  ['2025-07-01', '2026-06-30', 'month', 12],
  ['2025-07-01', '2026-07-01', 'quarter', 5],
  ['2024-01-10', '2027-01-08', 'financialYear', 4],
  ['1000-01-01', '9999-12-31', 'financialYear', 12],
])('the chart of %s to %s is by %s, with %i bars', (from, to, unit, barCount) => {
  const units = splitIntoPeriods({ from, to }, 12).map((period) => period.unit);

  expect(units).toEqual(Array(barCount).fill(unit));
});
