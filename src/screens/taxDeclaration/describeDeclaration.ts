import { formatFinancialYear } from '@bluewren/contract/financialYears';
import type { TaxDeclarationRequest } from '@bluewren/contract/taxDeclarations';
import type { TFunction } from 'i18next';
import type { ReceiptDescription } from '../receipts/receiptDescriber';

export function describeDeclaration(
  { financialYear, sources, otherSource }: TaxDeclarationRequest,
  t: TFunction,
): ReceiptDescription {
  const sourceNames = sources.map((source) =>
    source === 'other' ? otherSource : t(`taxDeclaration.sources.${source}`),
  );
  return {
    icon: 'check-square',
    title: t('taxDeclaration.title'),
    sentTitle: t('taxDeclaration.sentTitle'),
    rows: [
      { label: t('form.financialYear'), value: formatFinancialYear(financialYear) },
      { label: t('taxDeclaration.incomeSources'), value: sourceNames.join('\n') },
    ],
  };
}
