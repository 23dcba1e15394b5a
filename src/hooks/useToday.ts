import {
  toLocalCalendarDate,
  toZonedCalendarDate,
  type CalendarDate,
} from '@bluewren/contract/dates';
import { useSyncExternalStore } from 'react';
import { useAccount } from './useAccount';
import { useDevice } from './useServices';

/** Today on the phone, for text such as "In 5 days". It updates when the app is foregrounded. */
export function useToday(): CalendarDate {
  const { clock, lifecycle } = useDevice();
  return useSyncExternalStore(lifecycle.subscribe, () => toLocalCalendarDate(clock.getTime()));
}

/** Today in the agency's time zone, for rules that the server also applies. */
export function useAgencyToday(): CalendarDate {
  const { clock, lifecycle } = useDevice();
  const { agencyTimeZone } = useAccount();
  return useSyncExternalStore(lifecycle.subscribe, () =>
    toZonedCalendarDate(clock.getTime(), agencyTimeZone),
  );
}
