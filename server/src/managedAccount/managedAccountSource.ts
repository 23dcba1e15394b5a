import { CARD_STATUSES, type IncomeManagement } from '@bluewren/contract/managedAccount';
import Joi from 'joi';
import { defineRecordSource, type RecordSource } from '../records/recordSource';

const accountSchema = Joi.object({
  balanceCents: Joi.number().integer().required(),
  cardBalanceCents: Joi.number().integer().required(),
  managedPercent: Joi.number().integer().min(0).max(100).required(),
  cardNumberLast4: Joi.string()
    .pattern(/^\d{4}$/)
    .required(),
  cardStatus: Joi.valid(...CARD_STATUSES).required(),
});

export const managedAccountSource: RecordSource<IncomeManagement> = defineRecordSource(
  'managed-account',
  Joi.object({ account: accountSchema.allow(null).required() }),
);
