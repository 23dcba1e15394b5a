import { sendAgencyEvent } from '../events';
import type { AgencyFeature } from '../feature';
import { samplePlaces } from './samplePlaces';

const RECORD_NAME = 'places';

export const placesFeature: AgencyFeature = {
  registerRoutes(app, agency) {
    app.get('/places', async () => ({
      items: agency.store.findSharedRecord(RECORD_NAME) ?? samplePlaces,
    }));

    // The items are served unchanged, even when malformed.
    app.put<{ Body: { items: unknown[] } }>(
      '/control/places',
      {
        schema: {
          body: { type: 'object', required: ['items'], properties: { items: { type: 'array' } } },
        },
      },
      async ({ body }) => {
        agency.store.saveSharedRecord(RECORD_NAME, body.items);
        await sendAgencyEvent(agency, { type: 'placesChanged' });
        return { placeCount: body.items.length };
      },
    );
  },
};
