import { formatFinancialYear } from '@bluewren/contract/financialYears';
import type { TaxDeclaration } from '@bluewren/contract/taxDeclarations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { HistoryHeading } from '../receipts/HistoryHeading';
import { SubmissionCard } from '../receipts/SubmissionCard';

export function DeclarationHistory({ items }: { items: TaxDeclaration[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <HistoryHeading title={t('taxDeclaration.earlierDeclarations')} />
      {items.map(({ reference, financialYear, declaredAt, status }) => (
        <SubmissionCard
          key={reference}
          icon="check-square"
          title={formatFinancialYear(financialYear)}
          subtitle={formatTimestamp(declaredAt)}
          reference={reference}
          status={status}
        />
      ))}
    </>
  );
}
