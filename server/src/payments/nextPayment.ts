import type { NextPayment } from '@bluewren/contract/payments';
import { sql } from 'kysely';
import { getAgencyDate, type ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';
import { paymentSource } from './paymentSource';

export async function readNextPayment(
  context: ServerContext,
  customer: Customer,
  options: ReadOptions,
): Promise<RecordCopy<NextPayment | null>> {
  const copy = await context.records.readRecord(customer, paymentSource, options);
  const { rows } = await sql<NextPayment>`
    select date, sum((body->>'amountCents')::bigint)::bigint as "amountCents"
    from payments
    where customer_id = ${customer.id} and date >= ${getAgencyDate(context)}
      and body->>'kind' = 'payment' and body->>'status' = 'scheduled'
    group by date order by date limit 1
  `.execute(context.database);
  return { ...copy, data: rows[0] ?? null };
}
