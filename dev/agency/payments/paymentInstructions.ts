import { addDays, countDaysBetween, type CalendarDate } from '@bluewren/contract/dates';
import { DEBT_REPAYMENT_CATEGORY, type PaymentLine } from '@bluewren/contract/payments';
import { defineFamilyRecord, type Family } from '../family';
import { FORTNIGHT_DAYS, getPaydayDate } from './paydays';

export interface RepaymentTerms {
  totalCents: number;
  instalmentCents: number;
}

interface RepaymentPlan extends RepaymentTerms {
  label: string;
  category: string;
  /** The first instalment is deducted on the first payday after this date. */
  agreedOn: CalendarDate;
}

interface AccountChange {
  changedOn: CalendarDate;
  accountEnding: string;
}

/** An advance in the sample history, long since repaid. */
export const PAST_ADVANCE = { paydayIndex: -30, totalCents: 50_000, instalmentCents: 3850 };

export function createAdvancePlan(agreedOn: CalendarDate, terms: RepaymentTerms): RepaymentPlan {
  return { ...terms, label: 'Advance repayment', category: 'advanceRepayment', agreedOn };
}

export const getRepaymentPlans = defineFamilyRecord<RepaymentPlan[]>('repaymentPlans', (family) => {
  if (family.template !== 'typical') {
    return [];
  }
  const debtPlan: RepaymentPlan = {
    label: 'Debt repayment',
    category: DEBT_REPAYMENT_CATEGORY,
    agreedOn: family.createdOn,
    totalCents: 60_000,
    instalmentCents: 2400,
  };
  return [
    createAdvancePlan(getPaydayDate(family, PAST_ADVANCE.paydayIndex), PAST_ADVANCE),
    debtPlan,
  ];
});

export const getAccountChanges = defineFamilyRecord<AccountChange[]>('accountChanges', () => []);

export function listDeductions(family: Family, payday: CalendarDate): PaymentLine[] {
  return getRepaymentPlans(family)
    .filter((plan) => plan.agreedOn < payday)
    .map(({ label, category, agreedOn, totalCents, instalmentCents }) => {
      const paidCount = Math.floor(countDaysBetween(addDays(agreedOn, 1), payday) / FORTNIGHT_DAYS);
      const balanceCents = totalCents - paidCount * instalmentCents;
      return { label, category, amountCents: -Math.min(instalmentCents, balanceCents) };
    })
    .filter((line) => line.amountCents < 0);
}

export function getAccountEnding(family: Family, date: CalendarDate): string {
  const change = getAccountChanges(family).findLast(({ changedOn }) => changedOn < date);
  return change?.accountEnding ?? (family.template === 'managed' ? '5530' : '4821');
}
