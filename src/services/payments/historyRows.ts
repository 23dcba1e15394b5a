import type { CalendarDate } from '@bluewren/contract/dates';
import { getCalendarMonth, type CalendarMonth, type Payment } from '@bluewren/contract/payments';
import { getCountedCents } from './paymentStatus';

export interface MonthHeading {
  kind: 'month';
  month: CalendarMonth;
  totalCents: number;
}

export type HistoryRow = MonthHeading | Payment;

export interface CashFlow {
  incomingCents: number;
  /** Zero or negative. */
  outgoingCents: number;
}

/**
 * Inserts a heading with the month's total before each month of the date-sorted `payments`.
 * It stops at the end of the month in which the rows reach `minRowCount`.
 */
export function createHistoryRows(
  payments: Payment[],
  today: CalendarDate,
  minRowCount: number,
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let heading: MonthHeading | undefined;
  for (const payment of payments) {
    if (!heading || !payment.date.startsWith(heading.month)) {
      if (rows.length >= minRowCount) {
        break;
      }
      heading = { kind: 'month', month: getCalendarMonth(payment.date), totalCents: 0 };
      rows.push(heading);
    }
    heading.totalCents += getCountedCents(payment, today);
    rows.push(payment);
  }
  return rows;
}

export function sumCashFlow(payments: Payment[], today: CalendarDate): CashFlow {
  let incomingCents = 0;
  let outgoingCents = 0;
  for (const payment of payments) {
    const cents = getCountedCents(payment, today);
    incomingCents += Math.max(cents, 0);
    outgoingCents += Math.min(cents, 0);
  }
  return { incomingCents, outgoingCents };
}

export function getNetCents({ incomingCents, outgoingCents }: CashFlow): number {
  return incomingCents + outgoingCents;
}
