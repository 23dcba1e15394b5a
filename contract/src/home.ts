import type { CustomerProfile } from './auth';
import type { Reminder } from './messages';
import type { NextPayment } from './payments';

export interface HomeSummary {
  customer: CustomerProfile;
  nextPayment: NextPayment | null;
  /** Null when the letters could not be fetched. */
  unreadLetterCount: number | null;
  /** Null when the messages could not be fetched. */
  unreadMessageCount: number | null;
  /** The open reminder with the earliest due date. */
  reminder: Reminder | null;
}
