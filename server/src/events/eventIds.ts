import type { Database } from '../database/connection';
import type { Job } from '../jobs/job';

const EVENT_ID_RETENTION_MS = 7 * 24 * 60 * 60_000;

export async function hasEventId(database: Database, id: string): Promise<boolean> {
  const row = await database
    .selectFrom('agency_events')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

/** Records `id` as processed. Returns false when it was already recorded. */
export async function insertEventId(
  database: Database,
  id: string,
  receivedAt: Date,
): Promise<boolean> {
  const row = await database
    .insertInto('agency_events')
    .values({ id, received_at: receivedAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export const deleteExpiredEventIdsJob: Job = {
  name: 'delete_expired_event_ids',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('agency_events')
      .where('received_at', '<', new Date(clock.getTime().getTime() - EVENT_ID_RETENTION_MS))
      .execute();
  },
};
