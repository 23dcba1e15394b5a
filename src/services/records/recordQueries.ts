import type { Account } from '../session/account';
import type { RecordDefinition, SavedRecord } from './recordDefinition';

export interface RecordQuery<Data> {
  queryKey: string[];
  queryFn(): Promise<SavedRecord<Data>>;
  initialData(): SavedRecord<Data> | undefined;
  initialDataUpdatedAt: number;
}

export function getRecordQueryKey(definition: RecordDefinition<unknown>): string[] {
  return ['record', definition.key];
}

/** Query options that return the saved record at once and then revalidate it. */
export function createRecordQuery<Data>(
  account: Account,
  definition: RecordDefinition<Data>,
): RecordQuery<Data> {
  return {
    queryKey: getRecordQueryKey(definition),
    queryFn: () => definition.fetchLatest(account, { refresh: false }),
    initialData: () => definition.readSaved(account),
    initialDataUpdatedAt: 0,
  };
}

/** Fetches a record in the background, so that it is available offline before it is opened. */
export function prefetchRecord(
  account: Account,
  definition: RecordDefinition<unknown>,
): Promise<void> {
  return account.queryClient.prefetchQuery(createRecordQuery(account, definition));
}

/** Makes the server ask the agency again. A failure is reported through the query's state. */
export async function refreshRecord(
  account: Account,
  definition: RecordDefinition<unknown>,
): Promise<void> {
  const query = createRecordQuery(account, definition);
  await account.queryClient.cancelQueries({ queryKey: query.queryKey });
  await account.queryClient.prefetchQuery({
    ...query,
    queryFn: () => definition.fetchLatest(account, { refresh: true }),
    staleTime: 0,
  });
}

/** Refetches records that a change has outdated, including those that are not on screen. */
export async function reloadRecords(
  account: Account,
  definitions: RecordDefinition<unknown>[],
): Promise<void> {
  await Promise.all(
    definitions.map(async (definition) => {
      const query = createRecordQuery(account, definition);
      await account.queryClient.cancelQueries({ queryKey: query.queryKey });
      await account.queryClient.invalidateQueries({
        queryKey: query.queryKey,
        refetchType: 'none',
      });
      await account.queryClient.prefetchQuery(query);
    }),
  );
}
