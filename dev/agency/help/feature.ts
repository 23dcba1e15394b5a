import type { AgencyFeature } from '../feature';

export const helpFeature: AgencyFeature = { registerRoutes() {} };
