import { changeReportSchema } from '@bluewren/contract/changeReports';
import type { ServerFeature } from '../feature';
import { createDocumentSubmissionFeature } from '../uploads/documentSubmission';

export const changeReportsFeature: ServerFeature = createDocumentSubmissionFeature({
  kind: 'changeReport',
  url: '/change-reports',
  description: 'Report a change in circumstances',
  formSchema: changeReportSchema,
});
