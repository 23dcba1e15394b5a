import type { CalendarDate } from '@bluewren/contract/dates';
import type { Payment } from '@bluewren/contract/payments';
import { defineFamilyRecord, getAgencyDate, type Family } from '../family';
import {
  createAdvancePlan,
  getAccountChanges,
  getRepaymentPlans,
  type RepaymentTerms,
} from './paymentInstructions';
import { generatePayments } from './samplePayments';
import {
  createTaxRefundRecovery,
  generateManagedTransactions,
  generatePurchases,
  listRepayments,
} from './sampleTransactions';

const LONG_HISTORY_ROW_COUNT = 10_000;

const getPostedPayments = defineFamilyRecord<Payment[]>('postedPayments', () => []);

/** Adds a row that a submission caused, such as an advance or a card transfer. */
export function postPayment(family: Family, payment: Payment): void {
  getPostedPayments(family).push(payment);
}

/** Deducts an instalment from each fortnightly payment after today, until the advance is repaid. */
export function startAdvanceRepayment(family: Family, terms: RepaymentTerms): void {
  getRepaymentPlans(family).push(createAdvancePlan(getAgencyDate(), terms));
}

/** Sends the payments after today to the account whose number ends in `accountEnding`. */
export function redirectPayments(family: Family, accountEnding: string): void {
  getAccountChanges(family).push({ changedOn: getAgencyDate(), accountEnding });
}

function generateHistory(family: Family, today: CalendarDate): Payment[] {
  if (family.template === 'empty') {
    return [];
  }
  const payments = generatePayments(family, today);
  const rows = [...payments, ...listRepayments(payments)];
  switch (family.template) {
    case 'typical':
      return [...rows, createTaxRefundRecovery(family)];
    case 'managed':
      return [...rows, ...generateManagedTransactions(family, today)];
    case 'long':
      return [...rows, ...generatePurchases(today, LONG_HISTORY_ROW_COUNT - rows.length)];
  }
}

/** The family's rows on `today`. Rows given to a control route are served without validation. */
export function listPayments(family: Family, today: CalendarDate = getAgencyDate()): unknown[] {
  const fixedPayments = family.records.fixedPayments as unknown[] | undefined;
  return [...(fixedPayments ?? generateHistory(family, today)), ...getPostedPayments(family)];
}
