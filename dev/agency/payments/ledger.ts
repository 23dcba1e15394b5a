import { addDays } from '@bluewren/contract/dates';
import type { Payment } from '@bluewren/contract/payments';
import { defineFamilyRecord, type Family } from '../family';

const getPostedPayments = defineFamilyRecord<Payment[]>('postedPayments', () => []);

/** Adds a row that a submission caused, such as an advance or a card transfer. */
export function postPayment(family: Family, payment: Payment): void {
  getPostedPayments(family).push(payment);
}

function generatePayments(family: Family): Payment[] {
  const fortnightCount = family.template === 'empty' ? 0 : 78;
  return Array.from({ length: fortnightCount }, (_, index) => ({
    id: `ftb-${index}`,
    kind: 'payment',
    type: 'Family Tax Benefit',
    description: 'Fortnightly payment',
    date: addDays(family.createdOn, 5 - 14 * index),
    amountCents: 61244,
    status: index === 0 ? 'scheduled' : 'paid',
  }));
}

export function listPayments(family: Family): unknown[] {
  const fixedPayments = family.records.fixedPayments as unknown[] | undefined;
  return [...(fixedPayments ?? generatePayments(family)), ...getPostedPayments(family)];
}
