import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { detailsSource } from './detailsSource';

export const detailsFeature: ServerFeature = {
  recordSources: [detailsSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/details',
      summary: 'Get the address, accommodation, contact details and masked bank account',
      readRecord: (customer, options) =>
        context.records.readRecord(customer, detailsSource, options),
    });
  },
};
