import {
  addDays,
  countDaysBetween,
  type CalendarDate,
  type DateRange,
} from '@bluewren/contract/dates';
import { getMonthRange } from '@bluewren/contract/payments';

export type PeriodUnit = 'day' | 'week' | 'month' | 'quarter' | 'financialYear';

export interface ChartPeriod extends DateRange {
  unit: PeriodUnit;
}

const WEEK_DAYS = 7;
const MAX_WEEKLY_RANGE_DAYS = 31;
// The label of a quarter has no year, so longer ranges use financial years.
const MAX_QUARTER_COUNT = 5;
const YEAR_MONTHS = 12;
const JULY = 7;

/** Counts months from a July, so that multiples of 3 and 12 start quarters and financial years. */
function toMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * YEAR_MONTHS + Number(date.slice(5, 7)) - JULY;
}

function getRangeOfMonthIndex(monthIndex: number): DateRange {
  const monthCount = monthIndex + JULY - 1;
  const month = String((monthCount % YEAR_MONTHS) + 1).padStart(2, '0');
  return getMonthRange(`${Math.floor(monthCount / YEAR_MONTHS)}-${month}`);
}

function splitByDays(range: DateRange, periodDays: number): DateRange[] {
  const lastOffset = countDaysBetween(range.from, range.to);
  return Array.from({ length: Math.floor(lastOffset / periodDays) + 1 }, (_, index) => ({
    from: addDays(range.from, index * periodDays),
    to: addDays(range.from, Math.min((index + 1) * periodDays - 1, lastOffset)),
  }));
}

function countPeriods({ from, to }: DateRange, periodMonths: number): number {
  const getPeriodIndex = (date: CalendarDate): number =>
    Math.floor(toMonthIndex(date) / periodMonths);
  return getPeriodIndex(to) - getPeriodIndex(from) + 1;
}

function splitByMonths(range: DateRange, periodMonths: number): DateRange[] {
  const length = countPeriods(range, periodMonths);
  const firstPeriodIndex = Math.floor(toMonthIndex(range.from) / periodMonths);
  return Array.from({ length }, (_, index) => {
    const firstMonth = (firstPeriodIndex + index) * periodMonths;
    return {
      from: index === 0 ? range.from : getRangeOfMonthIndex(firstMonth).from,
      to: index === length - 1 ? range.to : getRangeOfMonthIndex(firstMonth + periodMonths - 1).to,
    };
  });
}

/**
 * Splits `range` into the finest calendar periods of which at most `maxCount` (7 or more) cover it.
 * A `financialYear` period spans several years when single years would exceed `maxCount`.
 */
export function splitIntoPeriods(range: DateRange, maxCount: number): ChartPeriod[] {
  const addUnit = (unit: PeriodUnit, ranges: DateRange[]): ChartPeriod[] =>
    ranges.map((period) => ({ ...period, unit }));
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  if (dayCount <= WEEK_DAYS) {
    return addUnit('day', splitByDays(range, 1));
  }
  if (dayCount <= MAX_WEEKLY_RANGE_DAYS) {
    return addUnit('week', splitByDays(range, WEEK_DAYS));
  }
  if (countPeriods(range, 1) <= maxCount) {
    return addUnit('month', splitByMonths(range, 1));
  }
  if (countPeriods(range, 3) <= MAX_QUARTER_COUNT) {
    return addUnit('quarter', splitByMonths(range, 3));
  }
  let periodMonths = YEAR_MONTHS;
  while (countPeriods(range, periodMonths) > maxCount) {
    periodMonths += YEAR_MONTHS;
  }
  return addUnit('financialYear', splitByMonths(range, periodMonths));
}
