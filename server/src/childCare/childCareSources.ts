import type {
  ChildCareClaim,
  ChildCareOverview,
  ChildCareRecord,
} from '@bluewren/contract/childCare';
import { calendarDateSchema } from '@bluewren/contract/dates';
import type { RecordList } from '@bluewren/contract/records';
import Joi from 'joi';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import { createListSchema } from '../gateway/listSchema';
import { combineFreshness } from '../records/recordRoutes';
import { defineRecordSource, type RecordSource } from '../records/recordSource';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';

const centsSchema = Joi.number().integer().min(0).strict();

const identityKeys = {
  id: Joi.string().max(100).required(),
  childName: Joi.string().required(),
  providerName: Joi.string().required(),
};

export const careSource: RecordSource<RecordList<ChildCareRecord>> = defineRecordSource(
  'child-care',
  createListSchema(
    Joi.object<ChildCareRecord>({
      ...identityKeys,
      careType: Joi.string().valid('approved', 'registered').required(),
      weeklyHours: Joi.number().min(0).strict().required(),
      benefitPercent: Joi.number().min(0).max(100).strict().required(),
    }),
  ),
);

export const claimSource: RecordSource<RecordList<ChildCareClaim>> = defineRecordSource(
  'child-care-claims',
  createListSchema(
    Joi.object<ChildCareClaim>({
      ...identityKeys,
      recordId: Joi.string().required(),
      reference: Joi.string().required(),
      periodStart: calendarDateSchema.required(),
      periodEnd: calendarDateSchema.required(),
      feesPaidCents: centsSchema.required(),
      status: Joi.string().valid('submitted', 'assessed', 'rejected').required(),
      benefitCents: centsSchema.allow(null).default(null),
      reason: Joi.string().allow(null).default(null),
    }),
  ),
);

export async function readChildCare(
  { records }: ServerContext,
  customer: Customer,
  options?: ReadOptions,
): Promise<RecordCopy<ChildCareOverview>> {
  const [care, claims] = await Promise.all([
    records.readRecord(customer, careSource, options),
    records.readRecord(customer, claimSource, options),
  ]);
  const data = {
    items: care.data.items,
    claims: claims.data.items,
    skippedCount: care.data.skippedCount + claims.data.skippedCount,
  };
  return { data, ...combineFreshness(care, claims) };
}
