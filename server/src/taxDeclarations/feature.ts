import type { ServerFeature } from '../feature';

export const taxDeclarationsFeature: ServerFeature = { registerRoutes() {} };
