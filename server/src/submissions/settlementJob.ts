import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { trySettleRow } from './settlement';
import type { SubmissionRow } from './tables';

/** Leaves time for "Try again" to resend a key before the job voids it. */
const MIN_IDLE_MS = 60_000;
const BATCH_SIZE = 20;

/** Updating `active_at` keeps a claimed row out of later batches and out of concurrent runs. */
function claimIdleRows(
  { database, clock }: ServerContext,
  idleSince: Date,
): Promise<(SubmissionRow & { crn: string })[]> {
  const idleRowIds = database
    .selectFrom('submissions')
    .select('id')
    .where('state', '=', 'unsettled')
    .where('active_at', '<', idleSince)
    .orderBy('active_at')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('submissions')
    .from('customers')
    .set({ active_at: clock.getTime(), in_flight_count: 0 })
    .whereRef('customers.id', '=', 'submissions.customer_id')
    .where('submissions.id', 'in', idleRowIds)
    .returningAll('submissions')
    .returning('customers.crn')
    .execute();
}

/** Settles rows left by a timeout or a crash. It stops at the first batch that makes no progress. */
export const settlementJob: Job = {
  name: 'settle_submissions',
  schedule: '* * * * *',
  async run(context) {
    const idleSince = new Date(context.clock.getTime().getTime() - MIN_IDLE_MS);
    let results: boolean[];
    do {
      const rows = await claimIdleRows(context, idleSince);
      results = await Promise.all(
        rows.map((row) => trySettleRow(context, { id: row.customer_id, crn: row.crn }, row)),
      );
    } while (results.includes(true));
  },
};
