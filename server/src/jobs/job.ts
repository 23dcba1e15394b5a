import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

/** Background work queued in PostgreSQL. A job that throws is retried with exponential backoff. */
export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression, for a job that recurs. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

/** Queues `job`. When `database` is a transaction, the job is queued only if that commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  delaySeconds = 0,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds})
    )
  `.execute(database);
}
