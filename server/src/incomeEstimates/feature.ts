import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { registerSubmissionRoute } from '../submissions/submissionRoute';
import { estimateSubmission } from './estimateSubmission';
import { incomeEstimateSource } from './incomeEstimateSource';

export const incomeEstimatesFeature: ServerFeature = {
  recordSources: [incomeEstimateSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/income-estimates',
      summary: 'List the latest income estimate of each financial year',
      readRecord: (customer, options) =>
        context.records.readRecord(customer, incomeEstimateSource, options),
    });
    registerSubmissionRoute(app, context, estimateSubmission);
  },
};
