import { addDays, type CalendarDate } from './dates';

export interface Debt {
  id: string;
  description: string;
  /** The amount when the debt was raised; null when the agency does not report it. */
  originalAmountCents: number | null;
  balanceCents: number;
  repaymentPerFortnightCents: number;
  /** Null while no deduction is scheduled. */
  nextDeduction: CalendarDate | null;
}

const FORTNIGHT_DAYS = 14;
/** About 100 years of fortnights. */
const MAX_PROJECTED_DEDUCTION_COUNT = 2600;

/** The date of the last deduction at the current rate; null when none can be projected. */
export function computeFinishDate(debt: Debt): CalendarDate | null {
  if (debt.nextDeduction === null || debt.repaymentPerFortnightCents === 0) {
    return null;
  }
  const deductionCount = Math.ceil(debt.balanceCents / debt.repaymentPerFortnightCents);
  if (deductionCount > MAX_PROJECTED_DEDUCTION_COUNT) {
    return null;
  }
  return addDays(debt.nextDeduction, (deductionCount - 1) * FORTNIGHT_DAYS);
}
