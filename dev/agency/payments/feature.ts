import type { Payment } from '@bluewren/contract/payments';
import { notifyRecordsChanged } from '../events';
import type { AgencyFeature } from '../feature';
import { listPayments, postPayment } from './ledger';

const CONTROL_URL = '/control/families/:crn/payments';

const itemsBodySchema = {
  body: { type: 'object', required: ['items'], properties: { items: { type: 'array' } } },
};

export const paymentsFeature: AgencyFeature = {
  registerRoutes(app, agency) {
    app.get('/customers/:crn/payments', async ({ family }) => ({ items: listPayments(family) }));

    app.put<{ Body: { items: unknown[] } }>(
      CONTROL_URL,
      { schema: itemsBodySchema },
      async ({ family, body }) => {
        family.records.fixedPayments = body.items;
        await notifyRecordsChanged(agency, family, ['payments']);
        return {};
      },
    );

    app.post<{ Body: Payment }>(CONTROL_URL, async ({ family, body }) => {
      postPayment(family, body);
      await notifyRecordsChanged(agency, family, ['payments']);
      return {};
    });
  },
};
