import type { Database } from '../database/connection';
import type { Job } from '../jobs/job';

/** How long a replaced address still receives notices. */
const RETENTION_MS = 7 * 24 * 60 * 60_000;

function getRetentionStart(now: Date): Date {
  return new Date(now.getTime() - RETENTION_MS);
}

/** Records `email` as the customer's only current address; null records that there is none. */
export async function saveCurrentEmail(
  transaction: Database,
  customerId: string,
  email: string | null,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('held_email_addresses')
    .set({ replaced_at: now })
    .where('customer_id', '=', customerId)
    .where('replaced_at', 'is', null)
    .execute();
  if (email !== null) {
    await transaction
      .insertInto('held_email_addresses')
      .values({ customer_id: customerId, email: email.toLowerCase() })
      .onConflict((conflict) =>
        conflict.columns(['customer_id', 'email']).doUpdateSet({ replaced_at: null }),
      )
      .execute();
  }
}

/** Lists the current address and each one replaced within `RETENTION_MS` of `now`. */
export async function listHeldEmails(
  database: Database,
  customerId: string,
  now: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('held_email_addresses')
    .select('email')
    .where('customer_id', '=', customerId)
    .where((where) =>
      where('replaced_at', 'is', null).or('replaced_at', '>', getRetentionStart(now)),
    )
    .execute();
  return rows.map(({ email }) => email);
}

export const deleteReplacedEmailsJob: Job = {
  name: 'delete_replaced_emails',
  schedule: '25 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('held_email_addresses')
      .where('replaced_at', '<=', getRetentionStart(clock.getTime()))
      .execute();
  },
};
