import type { AgencyContacts, AgencyStatus } from '@bluewren/contract/help';
import type { ServerContext } from '../context';
import type { ServerFeature } from '../feature';
import { createCachedLoader } from './cachedLoader';
import { contactsSchema, statusSchema } from './gatewaySchemas';

// These routes are public, so the cache is what bounds the load that anyone can put on the gateway.
const CACHE_MAX_AGE_MS = 10_000;

/** Returns a fetcher that falls back to its previous result: an outage is when people call. */
function createContactsFetcher({ gateway, logger }: ServerContext): () => Promise<AgencyContacts> {
  let contacts: AgencyContacts | undefined;
  return async () => {
    try {
      contacts = await gateway.requestJson({ path: '/contacts' }, contactsSchema);
    } catch (error) {
      if (!contacts) {
        throw error;
      }
      logger.warn({ err: error }, 'Contacts refresh failed');
    }
    return contacts;
  };
}

async function fetchStatus({ gateway, logger }: ServerContext): Promise<AgencyStatus> {
  try {
    return await gateway.requestJson({ path: '/status' }, statusSchema);
  } catch (error) {
    logger.warn({ err: error }, 'Gateway status check failed');
    return { isAvailable: false, notice: null };
  }
}

export const helpFeature: ServerFeature = {
  registerRoutes(app, context) {
    app.get(
      '/agency/contacts',
      {
        config: { isPublic: true },
        schema: { summary: 'Get the agency’s phone numbers and web addresses' },
      },
      createCachedLoader(context.clock, CACHE_MAX_AGE_MS, createContactsFetcher(context)),
    );
    app.get(
      '/agency/status',
      {
        config: { isPublic: true },
        schema: { summary: 'Check whether the agency’s system is available' },
      },
      createCachedLoader(context.clock, CACHE_MAX_AGE_MS, () => fetchStatus(context)),
    );
  },
};
