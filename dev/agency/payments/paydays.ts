import { addDays, countDaysBetween, type CalendarDate } from '@bluewren/contract/dates';
import type { Family, FamilyTemplate } from '../family';

export interface Payday {
  /** 0 for the first payday after the family was created; negative for those before it. */
  index: number;
  date: CalendarDate;
}

export const FORTNIGHT_DAYS = 14;

const DAYS_TO_FIRST_PAYDAY = 5;
const SCHEDULE_HORIZON_DAYS = 56;

const pastPaydayCounts: Record<FamilyTemplate, number> = {
  typical: 78,
  managed: 42,
  empty: 0,
  long: 260,
};

export function getPaydayDate(family: Family, index: number): CalendarDate {
  return addDays(family.createdOn, DAYS_TO_FIRST_PAYDAY + FORTNIGHT_DAYS * index);
}

/** The family's paydays, oldest first, up to eight weeks after `today`. */
export function listPaydays(family: Family, today: CalendarDate): Payday[] {
  const firstIndex = -pastPaydayCounts[family.template];
  const dayCount = countDaysBetween(getPaydayDate(family, firstIndex), today);
  const length = Math.ceil((dayCount + SCHEDULE_HORIZON_DAYS) / FORTNIGHT_DAYS);
  return Array.from({ length }, (_, offset) => ({
    index: firstIndex + offset,
    date: getPaydayDate(family, firstIndex + offset),
  }));
}
