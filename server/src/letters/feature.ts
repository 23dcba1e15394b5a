import type { ServerFeature } from '../feature';

export const lettersFeature: ServerFeature = { registerRoutes() {} };
