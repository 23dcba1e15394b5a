import type { ReceiptList } from '@bluewren/contract/submissions';
import { usePolledRecord } from '../../hooks/usePolledRecord';
import type { RecordState } from '../../hooks/useRecord';
import { receiptsRecord } from '../../services/submissions/receiptsRecord';

const POLL_INTERVAL_MS = 5000;

/** The receipts, polled while the screen is focused and one of them has no outcome yet. */
export function useReceipts(): RecordState<ReceiptList> {
  return usePolledRecord(receiptsRecord, POLL_INTERVAL_MS, ({ items }) =>
    items.some(({ status }) => status === 'checking'),
  );
}
