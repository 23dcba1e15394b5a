import { calendarDateSchema } from '@bluewren/contract/dates';
import type { Payment } from '@bluewren/contract/payments';
import type { RecordList } from '@bluewren/contract/records';
import Joi from 'joi';
import { sql } from 'kysely';
import { createListSchema } from '../gateway/listSchema';
import type { RecordSource } from '../records/recordSource';

const centsSchema = Joi.number().integer().strict().required();

const paymentSchema = Joi.object<Payment>({
  id: Joi.string().max(100).required(),
  kind: Joi.string().valid('payment', 'transaction').required(),
  type: Joi.string().required(),
  description: Joi.string().allow('').required(),
  date: calendarDateSchema.required(),
  amountCents: centsSchema,
  status: Joi.string().valid('scheduled', 'paid', 'cancelled').required(),
  lines: Joi.array().items(
    Joi.object({ label: Joi.string().required(), amountCents: centsSchema }),
  ),
  period: Joi.object({ from: calendarDateSchema.required(), to: calendarDateSchema.required() }),
  accountEnding: Joi.string(),
});

export const paymentSource: RecordSource<{ skippedCount: number }, RecordList<Payment>> = {
  resource: 'payments',
  responseSchema: createListSchema(paymentSchema),
  async createCopy({ items, skippedCount }, transaction, customerId) {
    await transaction.deleteFrom('payments').where('customer_id', '=', customerId).execute();
    await sql`
      insert into payments (customer_id, date, id, body)
      select ${customerId}, (body->>'date')::date, body->>'id', body
      from json_array_elements(${JSON.stringify(items)}::json) as body
    `.execute(transaction);
    return { skippedCount };
  },
};
