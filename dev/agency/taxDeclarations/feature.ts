import type { AgencyFeature } from '../feature';

export const taxDeclarationsFeature: AgencyFeature = { registerRoutes() {} };
