import type { ServerFeature } from '../feature';

export const statementsFeature: ServerFeature = { registerRoutes() {} };
