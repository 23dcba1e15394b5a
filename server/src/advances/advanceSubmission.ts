import {
  advanceClaimSchema,
  isOpenAdvance,
  summarizeAdvance,
  type AdvanceClaimRequest,
  type AdvanceRecord,
  type AdvanceSummary,
} from '@bluewren/contract/advances';
import { HttpError } from '../http/HttpError';
import type { SubmissionDefinition } from '../submissions/definition';
import { createRuleError, enforceLimits } from '../submissions/rules';
import { advanceSource } from './advanceSource';

export const advanceSubmission: SubmissionDefinition<
  AdvanceClaimRequest,
  AdvanceSummary,
  AdvanceRecord
> = {
  kind: 'advance',
  url: '/advance-claims',
  description: 'Claim an advance payment',
  schema: advanceClaimSchema,
  gatewayPath: '/advance-claims',
  invalidatedResources: [advanceSource.resource],
  readRecord: ({ context, customer }) => context.records.readRecord(customer, advanceSource),
  checkRules({ body, record, pendingReceipts }) {
    if (pendingReceipts.length > 0 || record.claims.some(isOpenAdvance)) {
      throw createRuleError('advance.alreadyOpen');
    }
    if (record.ineligibleReason !== null) {
      throw new HttpError(422, record.ineligibleReason);
    }
    enforceLimits(advanceClaimSchema, body, record);
  },
  createSummary: ({ body, record }) => summarizeAdvance(body.amountCents, record.terms),
};
