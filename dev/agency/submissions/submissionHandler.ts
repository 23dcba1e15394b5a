import { IDEMPOTENCY_KEY_HEADER, type AgencyStatus } from '@bluewren/contract/submissions';
import type { FastifyInstance } from 'fastify';
import { AgencyRejection } from '../AgencyRejection';
import type { Family } from '../family';
import { createReference } from './references';
import { resolveOutcome, type Outcome } from './submissionLog';

interface SubmissionHandler<Body> {
  /** Relative to `/customers/{crn}`. */
  path: string;
  referencePrefix: string;
  /** Defaults to `submitted`. */
  initialStatus?: AgencyStatus;
  /** Runs once for each key. To refuse, it throws `AgencyRejection` before changing anything. */
  acceptSubmission(family: Family, body: Body, reference: string): void;
}

const REJECT_FAULT_REASON = 'We cannot accept this while your record is being reviewed.';

function decideOutcome<Body>(
  handler: SubmissionHandler<Body>,
  family: Family,
  body: Body,
): Outcome {
  if (family.faultMode === 'reject') {
    return { state: 'rejected', reason: REJECT_FAULT_REASON };
  }
  const { path, referencePrefix, initialStatus = 'submitted' } = handler;
  const reference = createReference(referencePrefix);
  try {
    handler.acceptSubmission(family, body, reference);
  } catch (error) {
    if (error instanceof AgencyRejection) {
      return { state: 'rejected', reason: error.message };
    }
    throw error;
  }
  return { state: 'accepted', reference, path, body, status: initialStatus, reason: null };
}

/** Registers a gateway submission route that deduplicates on the Idempotency-Key header. */
export function registerSubmissionHandler<Body>(
  app: FastifyInstance,
  handler: SubmissionHandler<Body>,
): void {
  app.post(`/customers/:crn${handler.path}`, async ({ family, headers, body }) => {
    const idempotencyKey = headers[IDEMPOTENCY_KEY_HEADER];
    if (typeof idempotencyKey !== 'string') {
      throw new AgencyRejection('The Idempotency-Key header is required.', 400);
    }
    const outcome = resolveOutcome(family, idempotencyKey, () =>
      decideOutcome(handler, family, body as Body),
    );
    if (outcome.state === 'accepted') {
      return { reference: outcome.reference, status: outcome.status };
    }
    if (outcome.state === 'rejected') {
      throw new AgencyRejection(outcome.reason);
    }
    return { state: outcome.state };
  });
}
