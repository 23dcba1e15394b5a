import {
  advanceClaimSchema,
  isOpenAdvance,
  summarizeAdvance,
  type AdvanceClaimRequest,
  type AdvanceRecord,
  type AdvanceSummary,
} from '@bluewren/contract/advances';
import type { ServerFeature } from '../feature';
import { HttpError } from '../http/HttpError';
import { registerRecordRoute } from '../records/recordRoutes';
import type { SubmissionDefinition } from '../submissions/definition';
import { createRuleError, enforceLimits } from '../submissions/rules';
import { registerSubmissionRoute } from '../submissions/submissionRoute';
import { advanceSource } from './advanceSource';

const advanceClaim: SubmissionDefinition<AdvanceClaimRequest, AdvanceSummary, AdvanceRecord> = {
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

export const advancesFeature: ServerFeature = {
  recordSources: [advanceSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/advance',
      summary: 'Get advance eligibility, repayment terms and earlier claims',
      readRecord: (customer, options) =>
        context.records.readRecord(customer, advanceSource, options),
    });
    registerSubmissionRoute(app, context, advanceClaim);
  },
};
