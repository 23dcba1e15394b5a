import type { Account } from '../session/account';
import { getRecordStorageKey, type RecordDefinition } from './recordDefinition';
import { getRecordQueryKey, reloadRecords } from './recordQueries';

/**
 * Applies a change that the server has confirmed to a record made by `defineRecord`. Unlike a
 * reload, it uses no data and cannot be lost to a dropped connection.
 */
export async function updateSavedRecord<Data>(
  account: Account,
  definition: RecordDefinition<Data>,
  updateData: (data: Data) => Data,
): Promise<void> {
  const queryKey = getRecordQueryKey(definition);
  const saved = definition.readSaved(account);
  if (saved) {
    const updatedRecord = { ...saved, data: updateData(saved.data), etag: undefined };
    account.store.writeValue(getRecordStorageKey(definition.key), updatedRecord);
    account.queryClient.setQueryData(queryKey, updatedRecord);
  }
  // A fetch that began before the change would overwrite it.
  if (!saved || account.queryClient.isFetching({ queryKey }) > 0) {
    await reloadRecords(account, [definition]);
  }
}
