import type { AgencyStatus, SubmissionKind } from '@bluewren/contract/submissions';
import type { ColumnType, Generated, Selectable } from 'kysely';

export interface SubmissionsTables {
  submissions: {
    id: Generated<string>;
    customer_id: string;
    idempotency_key: string;
    /** Null for a key that was voided before any request with it arrived. */
    kind: SubmissionKind | null;
    /** HMAC of the kind and body. The body itself is never stored. */
    request_digest: Buffer | null;
    summary: ColumnType<unknown, string | undefined, never>;
    state: 'unsettled' | 'accepted' | 'rejected' | 'voided';
    reference: string | null;
    /** The status at acceptance. The gateway's `submissions` record has the current one. */
    agency_status: AgencyStatus | null;
    reason: string | null;
    /** Requests that are sending this row. A crash leaves it too high, so `active_at` bounds it. */
    in_flight_count: Generated<number>;
    created_at: Date;
    /** When a process last worked on the row. */
    active_at: Date;
    settled_at: Date | null;
  };
}

export type SubmissionRow = Selectable<SubmissionsTables['submissions']>;
