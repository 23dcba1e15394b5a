import type { ServerFeature } from '../feature';

export const detailsFeature: ServerFeature = { registerRoutes() {} };
