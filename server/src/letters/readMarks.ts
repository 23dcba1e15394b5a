import type { Customer } from '../customers/customer';
import type { Database } from '../database/connection';
import { GatewayRejection } from '../gateway/errors';
import { enqueueJob, type Job } from '../jobs/job';
import { getGatewayPath, type LetterCopy } from './letterSource';

export const reportLetterReadJob: Job<{ crn: string; path: string }> = {
  name: 'reportLetterRead',
  async run({ gateway }, request) {
    try {
      await gateway.requestBytes({ ...request, method: 'POST' });
    } catch (error) {
      // A rejection means that the agency has withdrawn the letter, so a retry cannot succeed.
      if (!(error instanceof GatewayRejection)) {
        throw error;
      }
    }
  },
};

export async function listReadLetterIds(
  database: Database,
  customerId: string,
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('letter_reads')
    .select('letter_id')
    .where('customer_id', '=', customerId)
    .execute();
  return new Set(rows.map((row) => row.letter_id));
}

/** Records the read at once, and reports it to the agency in the background. */
export async function markLetterRead(
  database: Database,
  customer: Customer,
  letter: LetterCopy,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('letter_reads')
      .values({ customer_id: customer.id, letter_id: letter.id })
      .onConflict((conflict) => conflict.doNothing())
      .returning('letter_id')
      .executeTakeFirst();
    if (insertedRow) {
      const path = `${getGatewayPath(letter)}/read`;
      await enqueueJob(transaction, reportLetterReadJob, { crn: customer.crn, path });
    }
  });
}
