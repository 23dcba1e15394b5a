import type { ServerFeature } from '../feature';

export const cardsFeature: ServerFeature = { registerRoutes() {} };
