import { sumPageCounts } from '@bluewren/contract/documents';
import type { TFunction } from 'i18next';
import type { SummaryRow } from '../../../components/form/SummaryRows';

export interface DescribedDocument {
  title: string | null;
  pageCount: number;
}

export function formatPageCount(t: TFunction, documents: DescribedDocument[]): string {
  return t('pages.count', { count: sumPageCounts(documents) });
}

/** "Page 2", or "Pages 2 to 5" for a PDF, of the document at `index`. */
export function formatPageRange(
  t: TFunction,
  documents: DescribedDocument[],
  index: number,
): string {
  const first = sumPageCounts(documents.slice(0, index)) + 1;
  const last = sumPageCounts(documents.slice(0, index + 1));
  return first === last ? t('pages.single', { first }) : t('pages.range', { first, last });
}

/** The page count, then the title of each PDF. */
export function listDocumentRows(t: TFunction, documents: DescribedDocument[]): SummaryRow[] {
  if (documents.length === 0) {
    return [];
  }
  return [
    { label: t('pages.attached'), value: formatPageCount(t, documents) },
    ...documents.flatMap(({ title }, index) =>
      title === null ? [] : [{ label: formatPageRange(t, documents, index), value: title }],
    ),
  ];
}
