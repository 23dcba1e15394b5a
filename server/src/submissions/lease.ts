import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { SubmissionRow } from './tables';

// A lease marks a row as in flight, so that background settlement does not void its key.
const LEASE_DURATION_MS = 10_000;
const RENEWAL_INTERVAL_MS = 3000;

export function isInFlight(row: SubmissionRow, now: Date): boolean {
  return row.in_flight_count > 0 && now.getTime() - row.active_at.getTime() < LEASE_DURATION_MS;
}

export async function acquireLease(database: Database, rowId: string, now: Date): Promise<void> {
  await database
    .updateTable('submissions')
    .set({ in_flight_count: sql`in_flight_count + 1`, active_at: now })
    .where('id', '=', rowId)
    .execute();
}

/** Renews an acquired lease while `settleRow` runs, and releases it if `settleRow` throws. */
export async function runWithLease(
  { database, clock, logger }: ServerContext,
  rowId: string,
  settleRow: () => Promise<SubmissionRow>,
): Promise<SubmissionRow> {
  const rowUpdate = database.updateTable('submissions').where('id', '=', rowId);
  const renewalTimer = setInterval(() => {
    rowUpdate
      .set({ active_at: clock.getTime() })
      .execute()
      .catch((error: unknown) => logger.warn({ err: error }, 'Submission lease renewal failed'));
  }, RENEWAL_INTERVAL_MS);
  try {
    return await settleRow();
  } catch (error) {
    await rowUpdate.set({ in_flight_count: sql`greatest(in_flight_count - 1, 0)` }).execute();
    throw error;
  } finally {
    clearInterval(renewalTimer);
  }
}
