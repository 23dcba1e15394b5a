import { addDays, toZonedCalendarDate } from '@bluewren/contract/dates';
import type { Payment } from '@bluewren/contract/payments';

let nextId = 0;

/** The agency's date `dayCount` days from now. */
export function getRelativeDate(dayCount: number) {
  return addDays(toZonedCalendarDate(new Date(), 'Australia/Sydney'), dayCount);
}

/** A gateway row with only the required fields, unless `fields` adds others. */
export function createPayment(fields: Partial<Payment> = {}): Payment {
  nextId += 1;
  return {
    id: `payment-${nextId}`,
    kind: 'payment',
    type: 'Family Tax Benefit',
    description: 'Fortnightly payment',
    date: '2026-03-10',
    amountCents: 61_244,
    status: 'paid',
    ...fields,
  };
}

export function createScheduledPayment(dayCount: number, fields: Partial<Payment> = {}) {
  return createPayment({ date: getRelativeDate(dayCount), status: 'scheduled', ...fields });
}
