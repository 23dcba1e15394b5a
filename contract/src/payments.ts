import type Joi from 'joi';
import { calendarDateSchema, type CalendarDate, type DateRange, type Timestamp } from './dates';
import { reportViolation } from './validation/validate';

export const PAYMENT_KINDS = ['payment', 'transaction'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_STATUSES = ['scheduled', 'paid', 'cancelled'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** The `category` of a line that repays money owed to the agency. */
export const DEBT_REPAYMENT_CATEGORY = 'debtRepayment';

/** `YYYY-MM`. Months compare and sort as strings. */
export type CalendarMonth = string;

export interface PaymentLine {
  label: string;
  /** Negative for a deduction. */
  amountCents: number;
  /** The agency's code for the line, which does not depend on the wording of `label`. */
  category?: string;
  /** The agency's explanation of the line's amount. */
  note?: string;
}

export interface Payment {
  id: string;
  kind: PaymentKind;
  type: string;
  description: string;
  date: CalendarDate;
  /** Negative for money going out. */
  amountCents: number;
  status: PaymentStatus;
  lines?: PaymentLine[];
  period?: DateRange;
  /** Last digits of the destination account. */
  accountEnding?: string;
}

export interface PaymentHistoryState {
  /** Digest of the whole history. Responses with equal versions come from the same history. */
  version: string;
  /** Gateway rows that failed validation and were omitted. */
  skippedCount: number;
}

export interface PaymentPage extends PaymentHistoryState {
  /** Newest first. */
  items: Payment[];
  nextCursor: string | null;
  asAt: Timestamp;
}

export interface MonthDigest {
  month: CalendarMonth;
  digest: string;
}

export interface PaymentMonthIndex extends PaymentHistoryState {
  /** The months that have rows, newest first. */
  items: MonthDigest[];
}

/** The sum of the payments scheduled on the next payment day. */
export interface NextPayment {
  date: CalendarDate;
  amountCents: number;
}

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getMonthRange(month: CalendarMonth): DateRange {
  // Day 0 of the following month is the last day of `month`.
  const lastDay = new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0));
  return { from: `${month}-01`, to: `${month}-${lastDay.getUTCDate()}` };
}

/** Groups `payments` by month, keeping their order. */
export function groupPaymentsByMonth(payments: Payment[]): Map<CalendarMonth, Payment[]> {
  const paymentsByMonth = new Map<CalendarMonth, Payment[]>();
  for (const payment of payments) {
    const month = getCalendarMonth(payment.date);
    const monthPayments = paymentsByMonth.get(month);
    if (monthPayments) {
      monthPayments.push(payment);
    } else {
      paymentsByMonth.set(month, [payment]);
    }
  }
  return paymentsByMonth;
}

export function sumAmounts(entries: { amountCents: number }[]): number {
  return entries.reduce((totalCents, entry) => totalCents + entry.amountCents, 0);
}

export function isScheduledPayment(payment: Payment): boolean {
  return payment.kind === 'payment' && payment.status === 'scheduled';
}

export function findNextPayment(payments: Payment[], today: CalendarDate): NextPayment | null {
  const scheduled = payments.filter((entry) => isScheduledPayment(entry) && entry.date >= today);
  const [date] = scheduled.map((payment) => payment.date).sort();
  if (date === undefined) {
    return null;
  }
  return { date, amountCents: sumAmounts(scheduled.filter((payment) => payment.date === date)) };
}

/** The `to` of an object that also has a `from`. */
export const rangeEndSchema: Joi.StringSchema = calendarDateSchema.custom(
  (to: CalendarDate, helpers) =>
    to < helpers.state.ancestors[0].from
      ? reportViolation(helpers, 'dateRange.endBeforeStart')
      : to,
);
