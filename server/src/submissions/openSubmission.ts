import { createHmac } from 'node:crypto';
import type { Timestamp } from '@bluewren/contract/dates';
import type { Receipt, SubmissionKind } from '@bluewren/contract/submissions';
import { getAgencyDate } from '../context';
import type { Database } from '../database/connection';
import { lockCustomer } from './customerLock';
import type { SubmissionDefinition, SubmissionRequest } from './definition';
import { acquireLease } from './lease';
import { createRuleError } from './rules';
import type { SubmissionRow } from './tables';
import { RECEIPT_COLUMNS, toReceipt } from './toReceipt';

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1)),
  );
}

/** The digest is keyed because a plain hash of a bank account number can be brute-forced. */
function computeDigest(
  kind: SubmissionKind,
  { context, body }: SubmissionRequest<unknown>,
): Buffer {
  return createHmac('sha256', context.settings.TOKEN_SECRET)
    .update(JSON.stringify(['submission', kind, body], sortObjectKeys))
    .digest();
}

async function reopenSubmission(
  database: Database,
  { context, customer, idempotencyKey }: SubmissionRequest<unknown>,
  digest: Buffer,
): Promise<SubmissionRow | undefined> {
  const row = await database
    .selectFrom('submissions')
    .selectAll()
    .where('customer_id', '=', customer.id)
    .where('idempotency_key', '=', idempotencyKey)
    .executeTakeFirst();
  if (row?.request_digest && !row.request_digest.equals(digest)) {
    throw createRuleError('idempotencyKey.reused');
  }
  if (row?.state === 'unsettled') {
    await acquireLease(database, row.id, context.clock.getTime());
  }
  return row;
}

async function listPendingReceipts<Summary>(
  transaction: Database,
  customerId: string,
  kind: SubmissionKind,
  recordAsAt: Timestamp,
): Promise<Receipt<Summary>[]> {
  const rows = await transaction
    .selectFrom('submissions')
    .select(RECEIPT_COLUMNS)
    .where('customer_id', '=', customerId)
    .where('kind', '=', kind)
    .where((where) =>
      where('state', '=', 'unsettled').or(
        where('state', '=', 'accepted').and('settled_at', '>=', new Date(recordAsAt)),
      ),
    )
    .execute();
  return rows.map(toReceipt<Summary>);
}

/**
 * Returns the committed row of the request's key, inserting it if the key is new and the rules
 * pass. The caller holds a lease on a row that is returned unsettled.
 */
export async function openSubmission<Body, Summary, Data>(
  definition: SubmissionDefinition<Body, Summary, Data>,
  request: SubmissionRequest<Body>,
): Promise<SubmissionRow> {
  const { context, customer } = request;
  const { kind } = definition;
  const digest = computeDigest(kind, request);
  const existingRow = await reopenSubmission(context.database, request, digest);
  if (existingRow) {
    return existingRow;
  }

  const copy = await definition.readRecord?.(request);
  return context.database.transaction().execute(async (transaction) => {
    await lockCustomer(transaction, customer.id);
    const concurrentRow = await reopenSubmission(transaction, request, digest);
    if (concurrentRow) {
      return concurrentRow;
    }

    const now = context.clock.getTime();
    const asAt = copy?.asAt ?? now.toISOString();
    const input = {
      ...request,
      transaction,
      today: getAgencyDate(context),
      record: copy?.data as Data,
      pendingReceipts: await listPendingReceipts<Summary>(transaction, customer.id, kind, asAt),
    };
    await definition.checkRules?.(input);
    return transaction
      .insertInto('submissions')
      .values({
        customer_id: customer.id,
        idempotency_key: request.idempotencyKey,
        kind,
        request_digest: digest,
        summary: JSON.stringify(await definition.createSummary(input)),
        state: 'unsettled',
        in_flight_count: 1,
        created_at: now,
        active_at: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
