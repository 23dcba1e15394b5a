import { formatFinancialYear } from '@bluewren/contract/financialYears';
import type { AmountChange, IncomeEstimateRequest } from '@bluewren/contract/incomeEstimates';
import { formatCompactMoney } from '@bluewren/contract/money';
import type { TFunction } from 'i18next';
import type { Confirmation } from '../../components/form/ReviewPage';
import type { SummaryRow } from '../../components/form/SummaryRows';
import type { ReceiptDescription } from '../receipts/receiptDescriber';

function formatDollars(dollars: number): string {
  return formatCompactMoney(dollars * 100);
}

export function formatFamilyIncome({
  customerAmount,
  partnerAmount = 0,
}: IncomeEstimateRequest): string {
  return formatDollars(customerAmount + partnerAmount);
}

export function listAmountRows(estimate: IncomeEstimateRequest, t: TFunction): SummaryRow[] {
  const { customerAmount, partnerAmount } = estimate;
  const rows: SummaryRow[] = [
    { label: t('incomeEstimate.customerAmount'), value: formatDollars(customerAmount) },
  ];
  if (partnerAmount !== undefined) {
    rows.push({ label: t('incomeEstimate.partnerAmount'), value: formatDollars(partnerAmount) });
  }
  return rows;
}

export function describeEstimate(
  estimate: IncomeEstimateRequest,
  t: TFunction,
): ReceiptDescription {
  const rows = [
    { label: t('form.financialYear'), value: formatFinancialYear(estimate.financialYear) },
    ...listAmountRows(estimate, t),
  ];
  if (estimate.partnerAmount !== undefined) {
    rows.push({ label: t('incomeEstimate.familyIncome'), value: formatFamilyIncome(estimate) });
  }
  return {
    icon: 'trending-up',
    title: t('features.income-estimate'),
    sentTitle: t('incomeEstimate.sentTitle'),
    rows,
  };
}

export function describeLargeChanges(changes: AmountChange[], t: TFunction): Confirmation | null {
  if (changes.length === 0) {
    return null;
  }
  const changeSentences = changes.map(({ field, oldAmount, newAmount }) =>
    t(`incomeEstimate.largeChange.${field}`, {
      oldAmount: formatDollars(oldAmount),
      newAmount: formatDollars(newAmount),
    }),
  );
  return {
    title: t('incomeEstimate.largeChange.title'),
    message: [...changeSentences, t('incomeEstimate.largeChange.effect')].join('\n\n'),
    confirmLabel: t('incomeEstimate.largeChange.confirm'),
  };
}
