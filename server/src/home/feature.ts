import type { HomeSummary } from '@bluewren/contract/home';
import { profileSource } from '../customers/profileSource';
import type { ServerFeature } from '../feature';
import { readNextPayment } from '../payments/nextPayment';
import { combineFreshness, registerRecordRoute } from '../records/recordRoutes';

export const homeFeature: ServerFeature = {
  recordSources: [profileSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/home',
      summary: 'Get everything that the Home screen shows',
      async readRecord(customer, options) {
        const [profile, nextPayment] = await Promise.all([
          context.records.readRecord(customer, profileSource, options),
          readNextPayment(context, customer, options),
        ]);
        const { email, ...names } = profile.data;
        const data: HomeSummary = { customer: names, nextPayment: nextPayment.data };
        return { data, ...combineFreshness(profile, nextPayment) };
      },
    });
  },
};
