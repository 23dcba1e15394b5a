import type { AgencyFeature } from '../feature';

export const lettersFeature: AgencyFeature = { registerRoutes() {} };
