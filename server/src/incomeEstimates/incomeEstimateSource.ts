import { timestampSchema } from '@bluewren/contract/dates';
import { financialYearSchema } from '@bluewren/contract/financialYears';
import type { IncomeEstimate, IncomeEstimateRecord } from '@bluewren/contract/incomeEstimates';
import Joi from 'joi';
import { defineRecordSource, type RecordSource } from '../records/recordSource';

const dollarsSchema = Joi.number().integer().min(0).strict();

const estimateSchema = Joi.object<IncomeEstimate>({
  reference: Joi.string().required(),
  financialYear: financialYearSchema.required(),
  customerAmount: dollarsSchema.required(),
  partnerAmount: dollarsSchema.empty(null),
  submittedAt: timestampSchema.required(),
  status: Joi.string().valid('submitted', 'accepted').required(),
});

export const incomeEstimateSource: RecordSource<IncomeEstimateRecord> = defineRecordSource(
  'income-estimates',
  Joi.object<IncomeEstimateRecord>({
    partnerName: Joi.string().allow(null).required(),
    openYears: Joi.array().items(financialYearSchema).min(1).required(),
    items: Joi.array().items(estimateSchema).required(),
  }),
);
