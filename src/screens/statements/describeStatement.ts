import { formatFinancialYear } from '@bluewren/contract/financialYears';
import type { NewStatementRequest, StatementKind } from '@bluewren/contract/statements';
import type { TFunction } from 'i18next';
import type { SummaryRow } from '../../components/form/SummaryRows';
import type { IconName } from '../../components/Icon';
import type { ReceiptDescription } from '../receipts/receiptDescriber';

export const iconsByKind: Record<StatementKind, IconName> = {
  statement: 'file-text',
  incomeStatement: 'bar-chart-2',
  paymentSummary: 'calendar',
};

export function describeStatement(
  { kind, financialYear }: NewStatementRequest,
  t: TFunction,
): ReceiptDescription {
  const rows: SummaryRow[] = [
    { label: t('statements.document'), value: t(`statements.kinds.${kind}.title`) },
  ];
  if (financialYear) {
    rows.push({ label: t('statements.financialYear'), value: formatFinancialYear(financialYear) });
  }
  return {
    icon: iconsByKind[kind],
    title: t('statements.receiptTitle'),
    sentTitle: t('statements.sentTitle'),
    rows,
  };
}
