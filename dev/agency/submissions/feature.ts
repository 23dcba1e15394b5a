import type { AgencyFeature } from '../feature';

export const submissionsFeature: AgencyFeature = { registerRoutes() {} };
