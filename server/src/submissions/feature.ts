import type { ServerFeature } from '../feature';

export const submissionsFeature: ServerFeature = { registerRoutes() {} };
