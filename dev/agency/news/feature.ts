import { getAgencyDate } from '../family';
import type { AgencyFeature } from '../feature';
import { createSampleNews } from './sampleNews';

export const newsFeature: AgencyFeature = {
  registerRoutes(app, { store }) {
    app.get(
      '/news',
      async () => store.findSharedRecord('news') ?? { items: createSampleNews(getAgencyDate()) },
    );

    // The body is served unchanged, even when malformed.
    app.put('/control/news', async ({ body }) => {
      store.saveSharedRecord('news', body ?? null);
      return {};
    });
  },
};
