import { toZonedCalendarDate, type CalendarDate } from '@bluewren/contract/dates';

export const FAMILY_TEMPLATES = ['typical', 'managed', 'empty', 'long'] as const;
export type FamilyTemplate = (typeof FAMILY_TEMPLATES)[number];

export const FAULT_MODES = [
  'none',
  'down',
  'hang',
  'slow',
  'reject',
  'lose-answer',
  'malformed',
] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

export interface FamilyProfile {
  name: string;
  preferredName: string;
  partnerName: string | null;
  email: string | null;
}

export interface ScheduledJob {
  name: string;
  payload: unknown;
  dueAtMs: number;
}

/** Everything the stand-in agency knows about one customer. It must stay JSON-serialisable. */
export interface Family {
  crn: string;
  password: string;
  template: FamilyTemplate;
  createdOn: CalendarDate;
  profile: FamilyProfile;
  childNames: string[];
  faultMode: FaultMode;
  records: Record<string, unknown>;
  jobs: ScheduledJob[];
}

export function getAgencyDate(): CalendarDate {
  return toZonedCalendarDate(new Date(), 'Australia/Sydney');
}

/** Returns an accessor of the mutable record `name`, which is seeded on first access. */
export function defineFamilyRecord<Value>(
  name: string,
  createSeed: (family: Family) => Value,
): (family: Family) => Value {
  return (family) => {
    if (!(name in family.records)) {
      family.records[name] = createSeed(family);
    }
    return family.records[name] as Value;
  };
}
