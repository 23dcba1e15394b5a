import type { AgencyStatus } from '@bluewren/contract/submissions';
import { notifyRecordsChanged } from '../events';
import { defineFamilyRecord, type Family } from '../family';
import type { Agency } from '../feature';
import { getByReference } from './references';

export interface AcceptedSubmission {
  state: 'accepted';
  reference: string;
  path: string;
  body: unknown;
  status: AgencyStatus;
  reason: string | null;
}

export type Outcome =
  AcceptedSubmission | { state: 'rejected'; reason: string } | { state: 'voided' };

interface StatusChange {
  reference: string;
  status: AgencyStatus;
  reason?: string;
  /** Other gateway resources that changed with the status. */
  resources?: string[];
}

const getLog = defineFamilyRecord<(Outcome & { idempotencyKey: string })[]>(
  'submissions',
  () => [],
);

/** Returns the outcome of `idempotencyKey`, calling `decideOutcome` only if the key has none. */
export function resolveOutcome(
  family: Family,
  idempotencyKey: string,
  decideOutcome: () => Outcome,
): Outcome {
  const log = getLog(family);
  let entry = log.find((candidate) => candidate.idempotencyKey === idempotencyKey);
  if (!entry) {
    entry = { ...decideOutcome(), idempotencyKey };
    log.push(entry);
  }
  return entry;
}

export function listAcceptedSubmissions(family: Family): AcceptedSubmission[] {
  return getLog(family).filter((entry) => entry.state === 'accepted');
}

/** Changes the status that the submission's receipt shows, and notifies the server. */
export function changeSubmissionStatus(
  agency: Agency,
  family: Family,
  { reference, status, reason, resources = [] }: StatusChange,
): Promise<void> {
  const submission = getByReference(listAcceptedSubmissions(family), reference);
  submission.status = status;
  submission.reason = reason ?? null;
  return notifyRecordsChanged(agency, family, ['submissions', ...resources]);
}
