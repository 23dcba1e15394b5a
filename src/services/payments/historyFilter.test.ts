import { toLocalCalendarDate } from '@bluewren/contract/dates';
import type { Payment } from '@bluewren/contract/payments';
import { validateInput } from '@bluewren/contract/validation/validate';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createHistory } from '../../../test/support/paymentHistory';
import { createPayment } from '../../../test/support/paymentRows';
import { createDateFormatter } from '../../i18n/dateFormatter';
import {
  EMPTY_FILTER,
  getDefaultFilter,
  historyFilterSchema,
  selectPayments,
  type HistoryFilter,
} from './historyFilter';
import type { HistorySection } from './paymentStatus';

const today = '2027-01-08';

function selectRows(
  payments: Payment[],
  fields: Partial<HistoryFilter>,
  section: HistorySection = 'past',
) {
  const filter = { ...EMPTY_FILTER, ...fields };
  return selectPayments(createHistory(payments), { section, filter, today });
}

function selectDates(dates: string[], fields: Partial<HistoryFilter>) {
  const payments = dates.map((date) => createPayment({ date }));
  return selectRows(payments, fields).map((payment) => payment.date);
}

describe.each(['Australia/Perth', 'Australia/Sydney', 'America/Los_Angeles'])(
  'in %s',
  (timeZone) => {
    const dates = ['2026-06-30', '2026-07-01', '2026-07-02', '2026-07-03'];

    beforeEach(() => void vi.stubEnv('TZ', timeZone));
    afterEach(() => void vi.unstubAllEnvs());

    test('the runtime uses the time zone', () => {
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    });

    test('1 July is shown as 1 July', () => {
      expect(createDateFormatter('en').formatDate('2026-07-01', 'full')).toBe(
        'Wednesday 1 July 2026',
      );
    });

    test('1 July starts the new financial year', () => {
      expect(selectDates(dates, { preset: 'thisFinancialYear' }).at(-1)).toBe('2026-07-01');
    });

    test('30 June ends the last financial year', () => {
      expect(selectDates(dates, { preset: 'lastFinancialYear' })).toEqual(['2026-06-30']);
    });

    test.each([0, 8, 23])('1 July picked at %i:00 is 07-01', (hour) => {
      expect(toLocalCalendarDate(new Date(2026, 6, 1, hour))).toBe('2026-07-01');
    });

    test('a custom range includes both ends', () => {
      const filter = { preset: 'custom', from: '2026-07-01', to: '2026-07-02' } as const;

      expect(selectDates(dates, filter)).toEqual(['2026-07-02', '2026-07-01']);
    });

    test('the last 3 months run from the same day of the month to today', () => {
      expect(
        selectDates(['2026-10-07', '2026-10-08', today], { preset: 'lastThreeMonths' }),
      ).toEqual([today, '2026-10-08']);
    });
  },
);

test('Upcoming lists scheduled and cancelled payments from today, soonest first', () => {
  const upcoming = [
    createPayment({ date: today, status: 'scheduled' }),
    createPayment({ date: '2027-02-01', status: 'cancelled' }),
  ];

  expect(selectRows([...upcoming, createPayment({ date: today })], {}, 'upcoming')).toEqual(
    upcoming,
  );
});

test('a payment still scheduled after its date is in Past as unconfirmed', () => {
  const overdue = createPayment({ date: '2027-01-07', status: 'scheduled' });

  expect(selectRows([overdue, createPayment()], { statuses: ['unconfirmed'] })).toEqual([overdue]);
});

test('a row must match both the type and the status', () => {
  const match = createPayment({ type: 'Advance', status: 'cancelled' });
  const others = [createPayment({ type: 'Advance' }), createPayment({ status: 'cancelled' })];

  expect(selectRows([match, ...others], { types: ['Advance'], statuses: ['cancelled'] })).toEqual([
    match,
  ]);
});

test.each([
  ['2026-07-02', 'lastThreeMonths'],
  ['2026-08-01', 'thisFinancialYear'],
])('the default range on %s is %s', (date, preset) => {
  expect(getDefaultFilter('past', date).preset).toBe(preset);
});

describe('search', () => {
  const match = createPayment({
    type: 'Child Care Benefit',
    description: 'O’Brien Café, Đà Nẵng (room 7)',
    amountCents: 120_050,
    lines: [{ label: 'Advance repayment', amountCents: -3850 }],
  });

  test.each([
    '  CARE child ',
    "o'brien",
    'obrien cafe',
    'da nang',
    '(room 7)',
    'advance',
    '1200',
    '1200.50',
    '$1,200.5',
    '$ 1 200.50',
    '١٢٠٠٫٥٠',
    '１２００',
    '-38.50',
    '−$38.50',
    'care 1,200',
  ])('"%s" finds the row', (searchText) => {
    expect(selectRows([match, createPayment()], { searchText })).toEqual([match]);
  });

  test.each(['120', '1200.00', 'care rent', '.*'])('"%s" finds nothing', (searchText) => {
    expect(selectRows([match], { searchText })).toEqual([]);
  });
});

test.each([
  [{ preset: 'custom', from: '2026-07-02', to: '2026-07-01' }, 'to', 'dateRange.endBeforeStart'],
  [{ preset: 'custom', to: '2026-07-01' }, 'from', 'date.required'],
  [{ searchText: '12,50' }, 'searchText', 'amount.comma'],
  [{ searchText: 'x'.repeat(101) }, 'searchText', 'generic.tooLong'],
])('the filter %j is refused at %s with %s', (fields, field, key) => {
  expect(validateInput(historyFilterSchema, { ...EMPTY_FILTER, ...fields })).toMatchObject({
    violations: [{ field, key }],
  });
});
