import type { ColumnType, Generated } from 'kysely';

export interface RecordTables {
  record_copies: {
    customer_id: string;
    resource: string;
    body: ColumnType<unknown, string | undefined, string>;
    /** Null until the first fetch completes. */
    fetched_at: Date | null;
    /** Incremented by each invalidation. */
    version: Generated<number>;
    /** The value of `version` when the fetch of `body` started. */
    fetched_version: Generated<number>;
  };
}
