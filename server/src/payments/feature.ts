import type { PaymentMonthIndex } from '@bluewren/contract/payments';
import type { ServerFeature } from '../feature';
import { registerRecordRoute, setFreshnessHeaders } from '../records/recordRoutes';
import { computeDigest, listMonthDigests } from './monthDigests';
import { pageQuerySchema, type PageQuery } from './pageQuery';
import { readPaymentPage } from './paymentPage';
import { paymentSource } from './paymentSource';

export const paymentsFeature: ServerFeature = {
  recordSources: [paymentSource],
  registerRoutes(app, context) {
    app.get<{ Querystring: PageQuery }>(
      '/payments',
      {
        schema: {
          summary: 'List payments and transactions, newest first',
          querystring: pageQuerySchema,
        },
      },
      async (request, reply) => {
        const page = await readPaymentPage(context, request.customer, request.query);
        setFreshnessHeaders(reply, page);
        return reply.type('application/json; charset=utf-8').send(page.data);
      },
    );

    registerRecordRoute(app, {
      url: '/payments/months',
      summary: 'List a digest of each month of the payment history',
      async readRecord(customer, options) {
        const copy = await context.records.readRecord(customer, paymentSource, options);
        const items = await listMonthDigests(context.database, customer.id);
        // Another request may have replaced the copy since, so the version is that of `items`.
        const data: PaymentMonthIndex = { ...copy.data, items, version: computeDigest(items) };
        return { ...copy, data };
      },
    });
  },
};
