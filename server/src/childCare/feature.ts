import type { ServerFeature } from '../feature';

export const childCareFeature: ServerFeature = { registerRoutes() {} };
