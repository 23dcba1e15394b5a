import { useFocusEffect } from '@react-navigation/native';
import { QueryObserver } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { RecordDefinition } from '../services/records/recordDefinition';
import { createRecordQuery } from '../services/records/recordQueries';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useRecord, type RecordState } from './useRecord';

/** Like `useRecord`, and refetches every `intervalMs` while the screen is focused and `isPending` holds. */
export function usePolledRecord<Data>(
  definition: RecordDefinition<Data>,
  intervalMs: number,
  isPending: (data: Data) => boolean,
): RecordState<Data> {
  const account = useAccount();
  const record = useRecord(definition);
  const shouldPoll = useIsOnline() && record.data !== undefined && isPending(record.data);
  // Unlike `useIsFocused`, this does not render the screen again while the next one opens.
  useFocusEffect(
    useCallback(() => {
      if (!shouldPoll) {
        return undefined;
      }
      const observer = new QueryObserver(account.queryClient, {
        ...createRecordQuery(account, definition),
        staleTime: 0,
        refetchInterval: intervalMs,
      });
      return observer.subscribe(() => {});
    }, [account, definition, intervalMs, shouldPoll]),
  );
  return record;
}
