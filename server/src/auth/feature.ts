import type { ServerFeature } from '../feature';
import { registerAuthRoutes } from './authRoutes';
import { authCleanupJob } from './cleanupJob';
import { registerDeviceRoutes } from './deviceRoutes';

export const authFeature: ServerFeature = {
  jobs: [authCleanupJob],
  registerRoutes(app, context) {
    registerAuthRoutes(app, context);
    registerDeviceRoutes(app, context);
  },
};
