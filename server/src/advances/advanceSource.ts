import type { AdvanceClaim, AdvanceRecord } from '@bluewren/contract/advances';
import { calendarDateSchema } from '@bluewren/contract/dates';
import Joi from 'joi';
import { defineRecordSource, type RecordSource } from '../records/recordSource';

const wholeNumberSchema = Joi.number().integer().min(0).strict().required();

const claimSchema = Joi.object<AdvanceClaim>({
  reference: Joi.string().required(),
  claimedOn: calendarDateSchema.required(),
  status: Joi.string().valid('submitted', 'approved', 'declined').required(),
  amountCents: wholeNumberSchema,
  repaymentCents: wholeNumberSchema,
  outstandingCents: wholeNumberSchema,
});

export const advanceSource: RecordSource<AdvanceRecord> = defineRecordSource(
  'advance',
  Joi.object<AdvanceRecord>({
    ineligibleReason: Joi.string().allow(null).required(),
    maxAvailableCents: wholeNumberSchema,
    terms: Joi.object({
      fortnightCount: wholeNumberSchema,
      rateBasisPoints: wholeNumberSchema,
    }).required(),
    claims: Joi.array().items(claimSchema).required(),
  }),
);
