import type { AgencyFeature } from '../feature';

export const changeReportsFeature: AgencyFeature = { registerRoutes() {} };
