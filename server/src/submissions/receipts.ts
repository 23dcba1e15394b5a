import { setTimeout as delay } from 'node:timers/promises';
import { isAcceptedReceipt, type Receipt, type ReceiptList } from '@bluewren/contract/submissions';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';
import { statusSource, type SubmissionStatus } from './gatewayProtocol';
import { isInFlight } from './lease';
import { trySettleRow } from './settlement';
import { RECEIPT_COLUMNS, toReceipt } from './toReceipt';

// Together these stay below the app's 15 s request timeout.
const SETTLEMENT_TIMEOUT_MS = 3000;
const STATUS_TIMEOUT_MS = 5000;

async function settleIdleRows(context: ServerContext, customer: Customer): Promise<void> {
  const rows = await context.database
    .selectFrom('submissions')
    .selectAll()
    .where('customer_id', '=', customer.id)
    .where('state', '=', 'unsettled')
    .execute();
  const idleRows = rows.filter((row) => !isInFlight(row, context.clock.getTime()));
  if (idleRows.length > 0) {
    await Promise.race([
      Promise.all(idleRows.map((row) => trySettleRow(context, customer, row))),
      delay(SETTLEMENT_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  }
}

/** Resolves with null when there is no copy and the gateway does not supply one in time. */
function readStatuses(
  { records, logger }: ServerContext,
  customer: Customer,
  options: ReadOptions,
): Promise<RecordCopy<{ items: SubmissionStatus[] }> | null> {
  const statuses = records.readRecord(customer, statusSource, options).catch((error: unknown) => {
    logger.warn({ err: error }, 'Submission status read failed');
    return null;
  });
  return Promise.race([statuses, delay(STATUS_TIMEOUT_MS, null, { ref: false })]);
}

function applyStatuses(receipts: Receipt[], statuses: SubmissionStatus[]): Receipt[] {
  const statusesByReference = new Map(statuses.map(({ id, ...status }) => [id, status]));
  return receipts.map((receipt) =>
    isAcceptedReceipt(receipt)
      ? { ...receipt, ...statusesByReference.get(receipt.reference) }
      : receipt,
  );
}

/** Lists the customer's submissions, newest first. A gateway outage never hides a reference. */
export async function readReceipts(
  context: ServerContext,
  customer: Customer,
  options: ReadOptions,
): Promise<RecordCopy<ReceiptList>> {
  await settleIdleRows(context, customer);
  const rows = await context.database
    .selectFrom('submissions')
    .select(RECEIPT_COLUMNS)
    .where('customer_id', '=', customer.id)
    .where('kind', 'is not', null)
    .orderBy('created_at', 'desc')
    .orderBy('id')
    .execute();
  const items = rows.map(toReceipt);
  const latestAccepted = items.find(isAcceptedReceipt);
  if (!latestAccepted) {
    return { data: { items }, asAt: context.clock.getTime().toISOString(), isStale: false };
  }
  const statuses = await readStatuses(context, customer, options);
  return statuses
    ? { ...statuses, data: { items: applyStatuses(items, statuses.data.items) } }
    : { data: { items }, asAt: latestAccepted.sentAt, isStale: true };
}
