import type { RecordList } from '@bluewren/contract/records';
import {
  AGENCY_STATUSES,
  IDEMPOTENCY_KEY_HEADER,
  type AgencyStatus,
} from '@bluewren/contract/submissions';
import Joi from 'joi';
import { GatewayRejection } from '../gateway/errors';
import type { GatewayClient } from '../gateway/GatewayClient';
import { createListSchema } from '../gateway/listSchema';
import { defineRecordSource, type RecordSource } from '../records/recordSource';

export type Outcome =
  | { state: 'accepted'; reference: string; status: AgencyStatus }
  | { state: 'rejected'; reason: string }
  | { state: 'voided' };

export interface SubmissionStatus {
  /** The submission's reference. */
  id: string;
  status: AgencyStatus;
  reason: string | null;
}

interface GatewaySubmission {
  crn: string;
  path: string;
  idempotencyKey: string;
  body: unknown;
}

const statusSchema = Joi.string().valid(...AGENCY_STATUSES);

const acceptanceKeys = {
  reference: Joi.string().max(100).required(),
  // An unknown status must not hide a reference.
  status: statusSchema.default('submitted').failover('submitted'),
};
const voidedSchema = Joi.object({ state: Joi.valid('voided').required() });

const submissionResponseSchema = Joi.alternatives<Outcome>(
  Joi.object(acceptanceKeys).custom((acceptance: object) => ({ ...acceptance, state: 'accepted' })),
  voidedSchema,
);

const settlementResponseSchema = Joi.alternatives<Outcome>(
  Joi.object({ state: Joi.valid('accepted').required(), ...acceptanceKeys }),
  Joi.object({ state: Joi.valid('rejected').required(), reason: Joi.string().required() }),
  voidedSchema,
);

export const statusSource: RecordSource<RecordList<SubmissionStatus>> = defineRecordSource(
  'submissions',
  createListSchema(
    Joi.object<SubmissionStatus>({
      id: Joi.string().required(),
      status: statusSchema.required(),
      reason: Joi.string().allow(null).default(null),
    }),
  ),
);

/** Throws `GatewayFailure` when the outcome is unknown. */
export async function postSubmission(
  gateway: GatewayClient,
  { idempotencyKey, ...request }: GatewaySubmission,
): Promise<Outcome> {
  try {
    return await gateway.requestJson(
      { ...request, method: 'POST', headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey } },
      submissionResponseSchema,
    );
  } catch (error) {
    if (error instanceof GatewayRejection) {
      return { state: 'rejected', reason: error.reason };
    }
    throw error;
  }
}

/** Returns the key's outcome. The gateway permanently voids a key that it has not seen. */
export function requestSettlement(
  gateway: GatewayClient,
  crn: string,
  idempotencyKey: string,
): Promise<Outcome> {
  return gateway.requestJson(
    { method: 'POST', crn, path: '/submissions/settle', body: { idempotencyKey } },
    settlementResponseSchema,
  );
}
