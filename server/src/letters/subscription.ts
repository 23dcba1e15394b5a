import { letterSubscriptionSchema, type LetterSubscription } from '@bluewren/contract/letters';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRecordRoute } from '../records/recordRoutes';
import { defineRecordSource, type RecordSource } from '../records/recordSource';

const SUBSCRIPTION_PATH = '/letter-subscription';

export const subscriptionSource: RecordSource<LetterSubscription> = defineRecordSource(
  'letter-subscription',
  letterSubscriptionSchema,
);

export function registerSubscriptionRoutes(
  app: FastifyInstance,
  { records, gateway }: ServerContext,
): void {
  registerRecordRoute(app, {
    url: SUBSCRIPTION_PATH,
    summary: 'Get whether letters are sent online',
    readRecord: (customer, options) => records.readRecord(customer, subscriptionSource, options),
  });

  app.put<{ Body: LetterSubscription }>(
    SUBSCRIPTION_PATH,
    { schema: { summary: 'Turn online letters on or off', body: letterSubscriptionSchema } },
    async ({ customer, body }) => {
      try {
        return await gateway.requestJson(
          { method: 'PUT', crn: customer.crn, path: SUBSCRIPTION_PATH, body },
          letterSubscriptionSchema,
        );
      } finally {
        // The agency may have applied a change whose response was lost.
        await records.invalidateRecords(customer.id, [subscriptionSource.resource]);
      }
    },
  );
}
