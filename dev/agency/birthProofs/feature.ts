import type { AgencyFeature } from '../feature';

export const birthProofsFeature: AgencyFeature = { registerRoutes() {} };
