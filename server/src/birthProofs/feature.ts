import { birthProofSchema } from '@bluewren/contract/birthProofs';
import type { ServerFeature } from '../feature';
import { createDocumentSubmissionFeature } from '../uploads/documentSubmission';

export const birthProofsFeature: ServerFeature = createDocumentSubmissionFeature({
  kind: 'birthProof',
  url: '/birth-proofs',
  description: 'Send proof of birth for a newborn child claim',
  formSchema: birthProofSchema,
});
