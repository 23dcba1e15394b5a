import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { registerSubmissionRoute } from '../submissions/submissionRoute';
import { cardTransfer } from './cardTransfer';
import { managedAccountSource } from './managedAccountSource';

export const managedAccountFeature: ServerFeature = {
  recordSources: [managedAccountSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/managed-account',
      summary: 'Get the income management account and its payment card',
      readRecord: (customer, options) =>
        context.records.readRecord(customer, managedAccountSource, options),
    });
    registerSubmissionRoute(app, context, cardTransfer);
  },
};
