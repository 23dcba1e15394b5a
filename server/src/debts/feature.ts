import type { ServerFeature } from '../feature';

export const debtsFeature: ServerFeature = { registerRoutes() {} };
