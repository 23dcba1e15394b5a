import type { AgencyFeature } from '../feature';

export const cardsFeature: AgencyFeature = { registerRoutes() {} };
