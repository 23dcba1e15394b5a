import { calendarDateSchema } from '@bluewren/contract/dates';
import {
  PAYMENT_KINDS,
  PAYMENT_STATUSES,
  rangeEndSchema,
  type Payment,
  type PaymentLine,
} from '@bluewren/contract/payments';
import { createTextSchema } from '@bluewren/contract/text';
import Joi from 'joi';

// Keeps the sum of any realistic number of rows an exact integer.
const MAX_AMOUNT_CENTS = 10_000_000_000;

const centsSchema = Joi.number().strict().integer().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);
const absentValueSchema = Joi.valid(null, '');

const lineSchema = Joi.object<PaymentLine>({
  label: createTextSchema(200).required(),
  amountCents: centsSchema.required(),
  category: createTextSchema(100).empty(absentValueSchema),
  note: createTextSchema(2000).empty(absentValueSchema),
});

/** One row of the gateway's payment list. */
export const paymentSchema: Joi.ObjectSchema<Payment> = Joi.object({
  id: createTextSchema(100).required(),
  kind: Joi.valid(...PAYMENT_KINDS).required(),
  type: createTextSchema(200).required(),
  description: createTextSchema(2000).allow('').required(),
  date: calendarDateSchema.required(),
  amountCents: centsSchema.required(),
  status: Joi.valid(...PAYMENT_STATUSES).required(),
  lines: Joi.array().items(lineSchema).max(100).empty(null),
  period: Joi.object({
    from: calendarDateSchema.required(),
    to: rangeEndSchema.required(),
  }).empty(null),
  accountEnding: createTextSchema(10).empty(absentValueSchema),
});
