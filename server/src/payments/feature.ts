import type { ServerFeature } from '../feature';
import { paymentSource } from './paymentSource';

export const paymentsFeature: ServerFeature = {
  recordSources: [paymentSource],
  registerRoutes() {},
};
