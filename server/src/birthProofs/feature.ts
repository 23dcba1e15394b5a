import type { ServerFeature } from '../feature';

export const birthProofsFeature: ServerFeature = { registerRoutes() {} };
