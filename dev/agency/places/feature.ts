import type { AgencyFeature } from '../feature';

export const placesFeature: AgencyFeature = { registerRoutes() {} };
