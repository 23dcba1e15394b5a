import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { NewsStore } from './NewsStore';

export const newsFeature: ServerFeature = {
  registerRoutes(app, context) {
    const newsStore = new NewsStore(context);
    registerRecordRoute(app, {
      url: '/news',
      summary: 'List news articles with their text, newest first',
      readRecord: (_customer, options) => newsStore.readNews(options),
    });
  },
};
