import type { AgencyFeature } from '../feature';

export const messagesFeature: AgencyFeature = { registerRoutes() {} };
