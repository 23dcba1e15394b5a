import type { AgencyFeature } from '../feature';

export const advancesFeature: AgencyFeature = { registerRoutes() {} };
