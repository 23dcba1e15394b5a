import type { RecordList } from '@bluewren/contract/records';
import type { StatementRequest } from '@bluewren/contract/statements';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecord, type RecordState } from '../../hooks/useRecord';
import type { SavedRecord } from '../../services/records/recordDefinition';
import { createRecordQuery } from '../../services/records/recordQueries';
import { statementsRecord } from '../../services/statements/statementsRecord';

const POLL_INTERVAL_MS = 10_000;

/** The statement requests, polled while the screen is focused and one of them is not issued. */
export function useStatementRequests(): RecordState<RecordList<StatementRequest>> {
  const record = useRecord(statementsRecord);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isWaiting = record.data?.items.some(({ status }) => status === 'requested') ?? false;
  useQuery<SavedRecord<RecordList<StatementRequest>>>({
    ...createRecordQuery(useAccount(), statementsRecord),
    enabled: isWaiting && isFocused && isOnline,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return record;
}
