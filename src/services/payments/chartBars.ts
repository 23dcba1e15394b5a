import type { CalendarDate, DateRange } from '@bluewren/contract/dates';
import { getCalendarMonth, getMonthRange, type Payment } from '@bluewren/contract/payments';
import { splitIntoPeriods, type ChartPeriod } from './chartPeriods';
import { getFilterRange, selectPayments, type HistoryQuery } from './historyFilter';
import { getNetCents, sumCashFlow, type CashFlow } from './historyRows';
import type { PaymentHistory } from './PaymentHistory';

export interface ChartBar extends CashFlow {
  period: ChartPeriod;
  /** In the Past section, the amount still to come in the period. It is in no total. */
  upcomingCents: number;
  rowCount: number;
}

function getRangeOfMonth(date: CalendarDate): DateRange {
  return getMonthRange(getCalendarMonth(date));
}

/** The filter's range without its empty future months; for all dates, the months of `payments`. */
function getChartRange(payments: Payment[], { filter, today }: HistoryQuery): DateRange {
  const [oldestDate = today, newestDate = today] = [
    payments[0]?.date,
    payments.at(-1)?.date,
  ].sort();
  const range = getFilterRange(filter, today);
  if (!range) {
    return { from: getRangeOfMonth(oldestDate).from, to: getRangeOfMonth(newestDate).to };
  }
  const lastDate = getRangeOfMonth(newestDate > today ? newestDate : today).to;
  return { from: range.from, to: range.to < lastDate ? range.to : lastDate };
}

/** Binary search for the length of the prefix of `payments` whose dates satisfy `isInPrefix`. */
function findPartitionIndex(
  payments: Payment[],
  isInPrefix: (date: CalendarDate) => boolean,
): number {
  let [low, high] = [0, payments.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isInPrefix((payments[middle] as Payment).date)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The rows of the date-sorted `payments` that lie in the range, which are adjacent. */
function sliceByRange(payments: Payment[], { from, to }: DateRange): Payment[] {
  const isNewestFirst = (payments[0]?.date ?? '') > (payments.at(-1)?.date ?? '');
  const start = findPartitionIndex(payments, (date) => (isNewestFirst ? date > to : date < from));
  const end = findPartitionIndex(payments, (date) => (isNewestFirst ? date >= from : date <= to));
  return payments.slice(start, end);
}

/** The bars, oldest first, of the `payments` that `query` selected from `history`. */
export function createChartBars(
  history: PaymentHistory,
  query: HistoryQuery,
  payments: Payment[],
  maxBarCount: number,
): ChartBar[] {
  if (payments.length === 0) {
    return [];
  }
  const upcomingPayments =
    query.section === 'past' ? selectPayments(history, { ...query, section: 'upcoming' }) : [];
  return splitIntoPeriods(getChartRange(payments, query), maxBarCount).map((period) => {
    const periodPayments = sliceByRange(payments, period);
    return {
      ...sumCashFlow(periodPayments, query.today),
      period,
      upcomingCents: getNetCents(sumCashFlow(sliceByRange(upcomingPayments, period), query.today)),
      rowCount: periodPayments.length,
    };
  });
}
