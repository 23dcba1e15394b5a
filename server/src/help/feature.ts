import type { ServerFeature } from '../feature';

export const helpFeature: ServerFeature = { registerRoutes() {} };
