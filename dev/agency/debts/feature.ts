import type { AgencyFeature } from '../feature';

export const debtsFeature: AgencyFeature = { registerRoutes() {} };
