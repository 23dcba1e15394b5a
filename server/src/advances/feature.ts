import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { registerSubmissionRoute } from '../submissions/submissionRoute';
import { advanceSource } from './advanceSource';
import { advanceSubmission } from './advanceSubmission';

export const advancesFeature: ServerFeature = {
  recordSources: [advanceSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/advance',
      summary: 'Get advance eligibility, repayment terms and earlier claims',
      readRecord: (customer, options) =>
        context.records.readRecord(customer, advanceSource, options),
    });
    registerSubmissionRoute(app, context, advanceSubmission);
  },
};
