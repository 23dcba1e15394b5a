import type { Timestamp } from './dates';

/** Response header, also on a 304: when the server last fetched the record from the gateway. */
export const AS_AT_HEADER = 'x-as-at';

/** Response header, `true` when a due refresh failed and the server answered from its copy. */
export const STALE_HEADER = 'x-stale';

export interface Freshness {
  asAt: Timestamp;
  isStale: boolean;
}

export interface RecordList<Item> {
  items: Item[];
  /** Gateway rows that failed validation and were omitted. Above 0, the list is incomplete. */
  skippedCount: number;
}
