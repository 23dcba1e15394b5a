import type { ReceiptList } from '@bluewren/contract/submissions';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecord, type RecordState } from '../../hooks/useRecord';
import type { SavedRecord } from '../../services/records/recordDefinition';
import { createRecordQuery } from '../../services/records/recordQueries';
import { receiptsRecord } from '../../services/submissions/receiptsRecord';

const POLL_INTERVAL_MS = 5000;

/** The receipts, polled while the screen is focused and one of them has no outcome yet. */
export function useReceipts(): RecordState<ReceiptList> {
  const account = useAccount();
  const record = useRecord(receiptsRecord);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isChecking = record.data?.items.some(({ status }) => status === 'checking') ?? false;
  useQuery<SavedRecord<ReceiptList>>({
    ...createRecordQuery(account, receiptsRecord),
    enabled: isChecking && isFocused && isOnline,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return record;
}
