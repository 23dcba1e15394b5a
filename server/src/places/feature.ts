import type { ServerFeature } from '../feature';

export const placesFeature: ServerFeature = { registerRoutes() {} };
