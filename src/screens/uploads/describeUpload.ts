import type { WithDocuments } from '@bluewren/contract/documents';
import type { DocumentUpload } from '@bluewren/contract/documentUploads';
import type { TFunction } from 'i18next';
import type { ReceiptDescription } from '../receipts/receiptDescriber';
import { listDocumentRows, type DescribedDocument } from './pages/pageLabels';

export type UploadSummary = WithDocuments<DocumentUpload, DescribedDocument>;

export function getUploadTitle(t: TFunction, { description, documents }: UploadSummary): string {
  return description ?? documents[0]?.title ?? t('uploads.receiptTitle');
}

export function describeUpload(
  { description, linkedRef, documents }: UploadSummary,
  t: TFunction,
): ReceiptDescription {
  return {
    icon: 'camera',
    title: t('uploads.receiptTitle'),
    sentTitle: t('uploads.sentTitle'),
    rows: [
      ...(description ? [{ label: t('uploads.description'), value: description }] : []),
      ...(linkedRef ? [{ label: t('uploads.linkedRef'), value: linkedRef }] : []),
      ...listDocumentRows(t, documents),
    ],
  };
}
