import { documentUploadSchema } from '@bluewren/contract/documentUploads';
import type { ServerFeature } from '../feature';
import { createDocumentSubmissionFeature } from './documentSubmission';

export const uploadsFeature: ServerFeature = createDocumentSubmissionFeature({
  kind: 'documentUpload',
  url: '/document-uploads',
  description: 'Send stored files of up to 10 pages in total to the agency',
  formSchema: documentUploadSchema,
});
