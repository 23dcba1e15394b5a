import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import { lockCustomer } from './customerLock';
import { getDefinition } from './definitionRegistry';
import { requestSettlement, statusSource, type Outcome } from './gatewayProtocol';
import type { SubmissionRow } from './tables';

/** Saves `outcome` unless another request or process has settled the row, and returns the row. */
export function saveOutcome(
  context: ServerContext,
  customer: Customer,
  rowId: string,
  outcome: Outcome,
): Promise<SubmissionRow> {
  return context.database.transaction().execute(async (transaction) => {
    const row = await transaction
      .updateTable('submissions')
      .set({
        state: outcome.state,
        settled_at: context.clock.getTime(),
        ...(outcome.state === 'rejected' && { reason: outcome.reason }),
        ...(outcome.state === 'accepted' && {
          reference: outcome.reference,
          agency_status: outcome.status,
        }),
      })
      .where('id', '=', rowId)
      .where('state', '=', 'unsettled')
      .returningAll()
      .executeTakeFirst();
    if (!row) {
      return transaction
        .selectFrom('submissions')
        .selectAll()
        .where('id', '=', rowId)
        .executeTakeFirstOrThrow();
    }
    if (outcome.state === 'accepted') {
      const definition = getDefinition(context, row.kind);
      const resources = [statusSource.resource, ...definition.invalidatedResources];
      await context.records.invalidateRecords(customer.id, resources, transaction);
      await definition.onAccepted?.({
        context,
        transaction,
        customer,
        idempotencyKey: row.idempotency_key,
        reference: outcome.reference,
        summary: row.summary,
      });
    }
    return row;
  });
}

async function settleRow(
  context: ServerContext,
  customer: Customer,
  row: SubmissionRow,
): Promise<SubmissionRow> {
  const outcome = await requestSettlement(context.gateway, customer.crn, row.idempotency_key);
  return saveOutcome(context, customer, row.id, outcome);
}

/** Settles a row that no request is sending. Resolves with false if it remains unsettled. */
export async function trySettleRow(
  context: ServerContext,
  customer: Customer,
  row: SubmissionRow,
): Promise<boolean> {
  try {
    await settleRow(context, customer, row);
    return true;
  } catch (error) {
    context.logger.warn({ err: error, submissionId: row.id }, 'Submission settlement failed');
    return false;
  }
}

/**
 * Gives `idempotencyKey` a final outcome at its owner's request, even while it is in flight. An
 * unknown key is stored as void, so that a request delayed in the network cannot use it later.
 */
export async function settleKey(
  context: ServerContext,
  customer: Customer,
  idempotencyKey: string,
): Promise<SubmissionRow> {
  const now = context.clock.getTime();
  const row = await context.database.transaction().execute(async (transaction) => {
    await lockCustomer(transaction, customer.id);
    return transaction
      .insertInto('submissions')
      .values({
        customer_id: customer.id,
        idempotency_key: idempotencyKey,
        state: 'voided',
        created_at: now,
        active_at: now,
        settled_at: now,
      })
      .onConflict((conflict) =>
        // The no-op update makes `returning` yield the existing row.
        conflict
          .columns(['customer_id', 'idempotency_key'])
          .doUpdateSet({ idempotency_key: idempotencyKey }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return row.state === 'unsettled' ? settleRow(context, customer, row) : row;
}
