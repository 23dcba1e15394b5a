import { addDays } from '@bluewren/contract/dates';
import { addFinancialYears, getFinancialYear } from '@bluewren/contract/financialYears';
import type { IncomeEstimate, IncomeEstimateRecord } from '@bluewren/contract/incomeEstimates';
import { defineFamilyRecord, getAgencyDate, type Family, type FamilyTemplate } from '../family';

type Amounts = Pick<IncomeEstimate, 'customerAmount' | 'partnerAmount'>;

const amountsByTemplate: Partial<Record<FamilyTemplate, Amounts>> = {
  typical: { customerAmount: 40_000, partnerAmount: 24_000 },
  managed: { customerAmount: 26_000 },
  long: { customerAmount: 71_500, partnerAmount: 0 },
};

/** Every estimate of the family, newest first. */
export const getEstimates = defineFamilyRecord<IncomeEstimate[]>(
  'incomeEstimates',
  ({ template, createdOn }) => {
    const amounts = amountsByTemplate[template];
    if (!amounts) {
      return [];
    }
    const estimate: IncomeEstimate = {
      ...amounts,
      reference: 'INC-5T8W-3HNC',
      financialYear: getFinancialYear(createdOn),
      submittedAt: `${addDays(createdOn, -120)}T02:15:00.000Z`,
      status: 'accepted',
    };
    return [estimate];
  },
);

export function createEstimateRecord(family: Family): IncomeEstimateRecord {
  const estimates = getEstimates(family);
  const currentYear = getFinancialYear(getAgencyDate());
  const isLatestOfYear = (estimate: IncomeEstimate): boolean =>
    estimate === estimates.find(({ financialYear }) => financialYear === estimate.financialYear);
  return {
    partnerName: family.profile.partnerName,
    openYears: [currentYear, addFinancialYears(currentYear, 1)],
    items: estimates.filter(isLatestOfYear),
  };
}
