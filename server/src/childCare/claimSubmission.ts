import {
  childCareClaimSchema,
  listClaimedPeriods,
  type ChildCareClaimRequest,
  type ChildCareClaimSummary,
  type ChildCareOverview,
  type ChildCareRecord,
} from '@bluewren/contract/childCare';
import { createNotFoundError } from '../http/HttpError';
import type { SubmissionDefinition } from '../submissions/definition';
import { createRuleError, enforceLimits } from '../submissions/rules';
import { claimSource, readChildCare } from './childCareSources';

function getCareRecord({ items }: ChildCareOverview, recordId: string): ChildCareRecord {
  const careRecord = items.find(({ id }) => id === recordId);
  if (!careRecord) {
    throw createNotFoundError();
  }
  return careRecord;
}

export const claimSubmission: SubmissionDefinition<
  ChildCareClaimRequest,
  ChildCareClaimSummary,
  ChildCareOverview
> = {
  kind: 'childCareClaim',
  url: '/child-care-claims',
  description: 'Claim the child care benefit for a period of approved care',
  schema: childCareClaimSchema,
  gatewayPath: '/child-care-claims',
  invalidatedResources: [claimSource.resource],
  readRecord: ({ context, customer }) => readChildCare(context, customer),
  checkRules({ body, record, pendingReceipts, today }) {
    if (getCareRecord(record, body.recordId).careType !== 'approved') {
      throw createRuleError('childCare.notApproved');
    }
    const pendingPeriods = pendingReceipts
      .map(({ summary }) => summary)
      .filter(({ recordId }) => recordId === body.recordId);
    const claimedPeriods = [...listClaimedPeriods(record.claims, body.recordId), ...pendingPeriods];
    enforceLimits(childCareClaimSchema, body, { today, claimedPeriods });
  },
  createSummary({ body, record }) {
    const { childName, providerName } = getCareRecord(record, body.recordId);
    return { ...body, childName, providerName };
  },
};
