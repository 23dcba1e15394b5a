import type { ServerFeature } from '../feature';

export const messagesFeature: ServerFeature = { registerRoutes() {} };
