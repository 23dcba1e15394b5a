import type { AgencyFeature } from '../feature';

export const statementsFeature: AgencyFeature = { registerRoutes() {} };
