import { findNextPayment, type NextPayment, type Payment } from '@bluewren/contract/payments';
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
  const today = getAgencyDate(context);
  const rows = await context.database
    .selectFrom('payments')
    .select('body')
    .where('customer_id', '=', customer.id)
    .where('date', '>=', today)
    .execute();
  const payments = rows.map(({ body }): Payment => JSON.parse(body));
  return { ...copy, data: findNextPayment(payments, today) };
}
