import type { AgencyFeature } from '../feature';

export const detailsFeature: AgencyFeature = { registerRoutes() {} };
