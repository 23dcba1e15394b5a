import type { ServerFeature } from '../feature';

export const managedAccountFeature: ServerFeature = { registerRoutes() {} };
