import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { registerSubmissionRoute } from '../submissions/submissionRoute';
import {
  accommodationChange,
  addressChange,
  bankAccountChange,
  contactChange,
} from './detailsChanges';
import { detailsSource } from './detailsSource';
import { deleteReplacedEmailsJob } from './heldEmailAddresses';

export const detailsFeature: ServerFeature = {
  recordSources: [detailsSource],
  jobs: [deleteReplacedEmailsJob],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/details',
      summary: 'Get the address, accommodation, contact details and masked bank account',
      readRecord: (customer, options) =>
        context.records.readRecord(customer, detailsSource, options),
    });
    registerSubmissionRoute(app, context, addressChange);
    registerSubmissionRoute(app, context, accommodationChange);
    registerSubmissionRoute(app, context, contactChange);
    registerSubmissionRoute(app, context, bankAccountChange);
  },
};
