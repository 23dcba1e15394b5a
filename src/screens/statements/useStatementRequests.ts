import type { RecordList } from '@bluewren/contract/records';
import type { StatementRequest } from '@bluewren/contract/statements';
import { usePolledRecord } from '../../hooks/usePolledRecord';
import type { RecordState } from '../../hooks/useRecord';
import { statementsRecord } from '../../services/statements/statementsRecord';

const POLL_INTERVAL_MS = 10_000;

/** The statement requests, polled while the screen is focused and one of them is not issued. */
export function useStatementRequests(): RecordState<RecordList<StatementRequest>> {
  return usePolledRecord(statementsRecord, POLL_INTERVAL_MS, ({ items }) =>
    items.some(({ status }) => status === 'requested'),
  );
}
