import type { AgencyFeature } from '../feature';

export const managedAccountFeature: AgencyFeature = { registerRoutes() {} };
