import type { AgencyFeature } from '../feature';

export const incomeEstimatesFeature: AgencyFeature = { registerRoutes() {} };
