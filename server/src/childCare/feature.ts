import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { registerSubmissionRoute } from '../submissions/submissionRoute';
import { careSource, claimSource, readChildCare } from './childCareSources';
import { claimSubmission } from './claimSubmission';

export const childCareFeature: ServerFeature = {
  recordSources: [careSource, claimSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/child-care',
      summary: 'List child care providers and earlier claims',
      readRecord: (customer, options) => readChildCare(context, customer, options),
    });
    registerSubmissionRoute(app, context, claimSubmission);
  },
};
