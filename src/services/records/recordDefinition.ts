import type { Timestamp } from '@bluewren/contract/dates';
import { AS_AT_HEADER, STALE_HEADER, type Freshness } from '@bluewren/contract/records';
import type { Account } from '../session/account';

export interface SavedRecord<Data> extends Freshness {
  data: Data;
  /** When the server last confirmed `data` to this phone. */
  savedAt: Timestamp;
  etag?: string;
}

/** How to read one record from the phone's encrypted cache and from the server. */
export interface RecordDefinition<Data> {
  key: string;
  readSaved(account: Account): SavedRecord<Data> | undefined;
  /** Fetches and saves the record. `refresh` makes the server ask the agency again. */
  fetchLatest(account: Account, options: { refresh: boolean }): Promise<SavedRecord<Data>>;
}

export function getRecordStorageKey(path: string): string {
  return `record:${path}`;
}

/** Defines the record at `GET path`, which is revalidated with its ETag. */
export function defineRecord<Data>(path: string): RecordDefinition<Data> {
  const storageKey = getRecordStorageKey(path);
  const readSaved = (account: Account): SavedRecord<Data> | undefined =>
    account.store.readValue(storageKey);

  return {
    key: path,
    readSaved,
    async fetchLatest(account, { refresh }) {
      const previous = readSaved(account);
      const { status, body, headers } = await account.api.sendRequest<Data>({
        path,
        query: refresh ? { refresh } : undefined,
        headers: { 'If-None-Match': previous?.etag },
      });
      const savedAt = account.clock.getTime().toISOString();
      const record: SavedRecord<Data> = {
        data: status === 304 && previous ? previous.data : body,
        asAt: headers[AS_AT_HEADER] ?? savedAt,
        isStale: headers[STALE_HEADER] === 'true',
        savedAt,
        etag: headers.etag,
      };
      account.store.writeValue(storageKey, record);
      return record;
    },
  };
}
