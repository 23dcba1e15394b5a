import type { CustomerProfile } from './auth';
import type { NextPayment } from './payments';

export interface HomeSummary {
  customer: CustomerProfile;
  nextPayment: NextPayment | null;
}
