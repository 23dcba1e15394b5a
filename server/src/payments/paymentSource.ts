import {
  groupPaymentsByMonth,
  type MonthDigest,
  type Payment,
  type PaymentHistoryState,
} from '@bluewren/contract/payments';
import type { RecordList } from '@bluewren/contract/records';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { createListSchema } from '../gateway/listSchema';
import type { RecordSource } from '../records/recordSource';
import { computeDigest, listMonthDigests } from './monthDigests';
import { paymentSchema } from './paymentSchema';

function compareNewestFirst(first: Payment, second: Payment): number {
  const isOlder = first.date === second.date ? first.id < second.id : first.date < second.date;
  return isOlder ? 1 : -1;
}

function subtractDigests(digests: MonthDigest[], excluded: MonthDigest[]): MonthDigest[] {
  const excludedByMonth = new Map(excluded.map(({ month, digest }) => [month, digest]));
  return digests.filter(({ month, digest }) => excludedByMonth.get(month) !== digest);
}

async function deleteMonths(
  transaction: Database,
  customerId: string,
  digests: MonthDigest[],
): Promise<void> {
  const months = digests.map(({ month }) => month);
  await sql`
    with deleted_months as (
      delete from payment_months where customer_id = ${customerId} and month = any(${months})
      returning (month || '-01')::date as first_day
    )
    delete from payments using deleted_months
    where customer_id = ${customerId} and date >= first_day and date < first_day + interval '1 month'
  `.execute(transaction);
}

async function insertMonths(
  transaction: Database,
  customerId: string,
  digests: MonthDigest[],
  payments: Payment[],
): Promise<void> {
  await sql`
    with inserted_months as (
      insert into payment_months (customer_id, month, digest)
      select ${customerId}, month, digest
      from json_to_recordset(${JSON.stringify(digests)}::json) as (month text, digest text)
    )
    insert into payments (customer_id, date, id, body)
    select ${customerId}, (body->>'date')::date, body->>'id', body::text
    from json_array_elements(${JSON.stringify(payments)}::json) as body
  `.execute(transaction);
}

/** Copies the history into `payments`, rewriting only the months whose digest changed. */
export const paymentSource: RecordSource<PaymentHistoryState, RecordList<Payment>> = {
  resource: 'payments',
  responseSchema: createListSchema(paymentSchema),
  async createCopy({ items, skippedCount }, transaction, customerId) {
    const paymentsByMonth = groupPaymentsByMonth(items.toSorted(compareNewestFirst));
    const digests = Array.from(paymentsByMonth, ([month, payments]) => ({
      month,
      digest: computeDigest(payments),
    }));
    const storedDigests = await listMonthDigests(transaction, customerId);
    const changedDigests = subtractDigests(digests, storedDigests);
    const changedPayments = changedDigests.flatMap(({ month }) => paymentsByMonth.get(month) ?? []);
    await deleteMonths(transaction, customerId, subtractDigests(storedDigests, digests));
    await insertMonths(transaction, customerId, changedDigests, changedPayments);
    return { version: computeDigest(digests), skippedCount };
  },
};
