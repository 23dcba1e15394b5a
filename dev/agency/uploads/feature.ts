import type { AgencyFeature } from '../feature';

export const uploadsFeature: AgencyFeature = { registerRoutes() {} };
