import type { ServerFeature } from '../feature';

export const eventsFeature: ServerFeature = { registerRoutes() {} };
