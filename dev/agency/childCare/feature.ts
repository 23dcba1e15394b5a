import type { AgencyFeature } from '../feature';

export const childCareFeature: AgencyFeature = { registerRoutes() {} };
