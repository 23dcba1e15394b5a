import type { CalendarDate } from '@bluewren/contract/dates';
import type { Payment } from '@bluewren/contract/payments';

export const HISTORY_SECTIONS = ['upcoming', 'past', 'transactions'] as const;
export type HistorySection = (typeof HISTORY_SECTIONS)[number];

/** `completed` is a paid transaction; `unconfirmed` is a row still scheduled after its date. */
export const DISPLAY_STATUSES = [
  'scheduled',
  'paid',
  'completed',
  'unconfirmed',
  'cancelled',
] as const;
export type DisplayStatus = (typeof DISPLAY_STATUSES)[number];

export function getHistorySection(payment: Payment, today: CalendarDate): HistorySection {
  if (payment.kind === 'transaction') {
    return 'transactions';
  }
  return payment.status !== 'paid' && payment.date >= today ? 'upcoming' : 'past';
}

export function getDisplayStatus(payment: Payment, today: CalendarDate): DisplayStatus {
  if (payment.status === 'paid' && payment.kind === 'transaction') {
    return 'completed';
  }
  return payment.status === 'scheduled' && payment.date < today ? 'unconfirmed' : payment.status;
}

/** What `payment` adds to the totals of its section. Only Upcoming counts scheduled amounts. */
export function getCountedCents(payment: Payment, today: CalendarDate): number {
  const countedStatus = getHistorySection(payment, today) === 'upcoming' ? 'scheduled' : 'paid';
  return payment.status === countedStatus ? payment.amountCents : 0;
}
