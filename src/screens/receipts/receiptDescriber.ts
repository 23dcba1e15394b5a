import type { SubmissionKind } from '@bluewren/contract/submissions';
import type { TFunction } from 'i18next';
import type { SummaryRow } from '../../components/form/SummaryRows';
import type { IconName } from '../../components/Icon';
import type { DateFormatter } from '../../i18n/dateFormatter';
import type { Destination } from '../../navigation/destinations';

export interface ReceiptDescription {
  icon: IconName;
  /** What was sent: "Advance claim". */
  title: string;
  /** The heading of a new receipt: "Advance claim sent". */
  sentTitle: string;
  rows: SummaryRow[];
  /** A related screen, such as the pages that were sent. */
  link?: { icon: IconName; title: string; destination: Destination };
}

/** Translates the summary that the server stored for one kind of submission. */
export type ReceiptDescriber<Summary> = (
  summary: Summary,
  t: TFunction,
  dateFormatter: DateFormatter,
) => ReceiptDescription;

export type ReceiptDescribers<Kind extends SubmissionKind> = Record<Kind, ReceiptDescriber<never>>;
