import { profileSource } from '../customers/profileSource';
import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { readHomeSummary } from './homeSummary';

export const homeFeature: ServerFeature = {
  recordSources: [profileSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/home',
      summary: 'Get everything that the Home screen shows',
      readRecord: (customer, options) => readHomeSummary(context, customer, options),
    });
  },
};
