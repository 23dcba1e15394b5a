import type { ServerFeature } from '../feature';

export const incomeEstimatesFeature: ServerFeature = { registerRoutes() {} };
