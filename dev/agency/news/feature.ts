import type { AgencyFeature } from '../feature';

export const newsFeature: AgencyFeature = { registerRoutes() {} };
