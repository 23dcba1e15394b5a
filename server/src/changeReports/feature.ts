import type { ServerFeature } from '../feature';

export const changeReportsFeature: ServerFeature = { registerRoutes() {} };
