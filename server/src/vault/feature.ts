import type { ServerFeature } from '../feature';

export const vaultFeature: ServerFeature = { registerRoutes() {} };
