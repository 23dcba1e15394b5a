import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { RecordDefinition, SavedRecord } from '../services/records/recordDefinition';
import { createRecordQuery, refreshRecord } from '../services/records/recordQueries';
import { useAccount } from './useAccount';

export interface RecordState<Data> {
  data: Data | undefined;
  saved: SavedRecord<Data> | undefined;
  /** The failure of the latest fetch. `data` may still hold the saved record. */
  error: Error | null;
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** Returns the saved record on the first render, and revalidates it in the background. */
export function useRecord<Data>(definition: RecordDefinition<Data>): RecordState<Data> {
  const account = useAccount();
  const { data: saved, error } = useQuery<SavedRecord<Data>>(
    createRecordQuery(account, definition),
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshRecord(account, definition);
    setIsRefreshing(false);
  }

  return { data: saved?.data, saved, error, isRefreshing, refresh };
}
