import { useQuery } from '@tanstack/react-query';
import type { RecordDefinition, SavedRecord } from '../services/records/recordDefinition';
import { createRecordQuery } from '../services/records/recordQueries';
import { useAccount } from './useAccount';

function selectData<Data>(record: SavedRecord<Data>): Data {
  return record.data;
}

/** Follows a record's data as other screens fetch it, without causing a request. */
export function useCachedRecord<Data>(definition: RecordDefinition<Data>): Data | undefined {
  const query = createRecordQuery(useAccount(), definition);
  return useQuery<SavedRecord<Data>, Error, Data>({ ...query, enabled: false, select: selectData })
    .data;
}
