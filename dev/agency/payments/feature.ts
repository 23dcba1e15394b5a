import type { AgencyFeature } from '../feature';
import { listPayments } from './ledger';

export const paymentsFeature: AgencyFeature = {
  registerRoutes(app) {
    app.get('/customers/:crn/payments', async ({ family }) => ({ items: listPayments(family) }));
  },
};
