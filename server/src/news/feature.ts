import type { ServerFeature } from '../feature';

export const newsFeature: ServerFeature = { registerRoutes() {} };
