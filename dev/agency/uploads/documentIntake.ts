import type { WithDocuments } from '@bluewren/contract/documents';
import type { GatewayDocument } from '@bluewren/server/uploads/storedDocuments';
import type { FastifyInstance } from 'fastify';
import { AgencyRejection } from '../AgencyRejection';
import { defineFamilyRecord, type Family } from '../family';
import type { Agency, AgencyJob } from '../feature';
import { scheduleJob } from '../jobs';
import { registerSubmissionHandler } from '../submissions/submissionHandler';
import { changeSubmissionStatus } from '../submissions/submissionLog';

interface DocumentIntake<Details> {
  path: string;
  referencePrefix: string;
  /** Throws `AgencyRejection` to refuse the submission. */
  checkDetails?(details: Details, family: Family): void;
}

/** The SHA-256 of each transferred document, by id. The stand-in does not keep the bytes. */
export const getDocumentDigests = defineFamilyRecord<Record<string, string>>(
  'documentDigests',
  () => ({}),
);

export const intakeJob: AgencyJob<string> = {
  name: 'receiveDocuments',
  run: (agency, family, reference) =>
    changeSubmissionStatus(agency, family, { reference, status: 'received' }),
};

/** Registers a submission route that accepts only documents that were transferred intact. */
export function registerDocumentIntake<Details>(
  app: FastifyInstance,
  agency: Agency,
  { checkDetails, ...route }: DocumentIntake<Details>,
): void {
  registerSubmissionHandler<WithDocuments<Details, GatewayDocument>>(app, {
    ...route,
    acceptSubmission(family, body, reference) {
      const digests = getDocumentDigests(family);
      if (body.documents.some(({ id, sha256 }) => digests[id] !== sha256)) {
        throw new AgencyRejection('A page did not arrive in full. Please send it again.');
      }
      checkDetails?.(body, family);
      scheduleJob(agency, family, intakeJob, reference);
    },
  });
}
