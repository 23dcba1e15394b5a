import { addDays, countDaysBetween } from '@bluewren/contract/dates';
import type { Debt } from '@bluewren/contract/debts';
import { getAgencyDate, type Family } from '../family';
import type { AgencyFeature } from '../feature';

type OpeningDebt = Omit<Debt, 'nextDeduction'>;

const FORTNIGHT_DAYS = 14;
const FIRST_DEDUCTION_DELAY_DAYS = 5;

const benefitOverpayment: OpeningDebt = {
  id: 'debt-ftb',
  description: 'Family Tax Benefit overpayment',
  originalAmountCents: 96000,
  balanceCents: 60000,
  repaymentPerFortnightCents: 2400,
};

const pausedDebt: Debt = {
  id: 'debt-child-care',
  description: 'Child Care Benefit overpayment after the yearly balancing',
  originalAmountCents: 1248075,
  balanceCents: 1123050,
  repaymentPerFortnightCents: 0,
  nextDeduction: null,
};

/** Applies the deductions that have fallen due since the family was created. */
function applyDeductions(debt: OpeningDebt, family: Family): Debt {
  const firstDeduction = addDays(family.createdOn, FIRST_DEDUCTION_DELAY_DAYS);
  const deductionCount = Math.ceil(
    countDaysBetween(firstDeduction, getAgencyDate()) / FORTNIGHT_DAYS,
  );
  return {
    ...debt,
    balanceCents: Math.max(0, debt.balanceCents - deductionCount * debt.repaymentPerFortnightCents),
    nextDeduction: addDays(firstDeduction, deductionCount * FORTNIGHT_DAYS),
  };
}

function listTemplateDebts(family: Family): Debt[] {
  switch (family.template) {
    case 'typical':
      return [applyDeductions(benefitOverpayment, family)];
    case 'long':
      return [applyDeductions(benefitOverpayment, family), pausedDebt];
    default:
      return [];
  }
}

export const debtsFeature: AgencyFeature = {
  registerRoutes(app) {
    app.get('/customers/:crn/debts', async ({ family }) => ({
      items: family.records.debts ?? listTemplateDebts(family),
    }));
  },
};
