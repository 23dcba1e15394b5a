import type { BirthProof } from '@bluewren/contract/birthProofs';
import type { WithDocuments } from '@bluewren/contract/documents';
import type { TFunction } from 'i18next';
import type { DateFormatter } from '../../i18n/dateFormatter';
import type { ReceiptDescription } from '../receipts/receiptDescriber';
import { listDocumentRows, type DescribedDocument } from '../uploads/pages/pageLabels';

export function describeBirthProof(
  { childName, dob, claimRef, documents }: WithDocuments<BirthProof, DescribedDocument>,
  t: TFunction,
  { formatDate }: DateFormatter,
): ReceiptDescription {
  return {
    icon: 'heart',
    title: t('birthProof.receiptTitle'),
    sentTitle: t('birthProof.sentTitle'),
    rows: [
      { label: t('birthProof.childName'), value: childName },
      { label: t('birthProof.dob'), value: formatDate(dob) },
      { label: t('birthProof.claimRef'), value: claimRef },
      ...listDocumentRows(t, documents),
    ],
  };
}
