import type { ServerFeature } from '../feature';

export const advancesFeature: ServerFeature = { registerRoutes() {} };
