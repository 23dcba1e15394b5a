import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { messageSource, saveMessages } from '../messages/messageSource';
import { handlePlacesChanged } from '../places/placeEvents';
import type { AgencyEvent, CustomerEvent } from './eventSchema';
import { hasEventId, insertEventId } from './eventIds';

async function applyCustomerEvent(
  { records }: ServerContext,
  transaction: Database,
  event: CustomerEvent,
): Promise<void> {
  const customer = await transaction
    .selectFrom('customers')
    .select('id')
    .where('crn', '=', event.crn)
    .executeTakeFirst();
  // Nothing is stored for an unregistered customer: registration fetches all records and messages.
  if (!customer) {
    return;
  }
  if (event.type === 'recordsChanged') {
    await records.invalidateRecords(customer.id, event.resources, transaction);
  } else {
    await records.invalidateRecords(customer.id, [messageSource.resource], transaction);
    await saveMessages(transaction, customer.id, [event.message], 'event');
  }
}

/** Applies `event` unless its id was processed before. A failed event can be sent again. */
export async function processEvent(context: ServerContext, event: AgencyEvent): Promise<void> {
  const { database, clock } = context;
  if (event.type === 'placesChanged') {
    // The handler is idempotent and waits for the gateway, so it runs outside a transaction.
    if (!(await hasEventId(database, event.id))) {
      await handlePlacesChanged(context);
      await insertEventId(database, event.id, clock.getTime());
    }
    return;
  }
  await database.transaction().execute(async (transaction) => {
    const isNew = await insertEventId(transaction, event.id, clock.getTime());
    if (isNew) {
      await applyCustomerEvent(context, transaction, event);
    }
  });
}
