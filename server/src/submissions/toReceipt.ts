import type { Receipt, ReceiptStatus } from '@bluewren/contract/submissions';
import type { SubmissionRow } from './tables';

export const RECEIPT_COLUMNS = [
  'idempotency_key',
  'kind',
  'created_at',
  'summary',
  'state',
  'agency_status',
  'reference',
  'reason',
] as const;

type ReceiptRow = Pick<SubmissionRow, (typeof RECEIPT_COLUMNS)[number]>;

const statusesByState: Record<SubmissionRow['state'], ReceiptStatus> = {
  unsettled: 'checking',
  accepted: 'submitted',
  rejected: 'notAccepted',
  voided: 'notSent',
};

export function toReceipt<Summary>(row: ReceiptRow): Receipt<Summary> {
  if (row.kind === null) {
    throw new Error('A submissions row with a null kind has no receipt.');
  }
  return {
    id: row.idempotency_key,
    kind: row.kind,
    sentAt: row.created_at.toISOString(),
    summary: row.summary as Summary,
    status: row.agency_status ?? statusesByState[row.state],
    reference: row.reference,
    reason: row.reason,
  };
}
