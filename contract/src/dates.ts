import Joi from 'joi';
import moment from 'moment';
import { reportViolation } from './validation/validate';

/** `YYYY-MM-DD`, with no time zone. Calendar dates compare and sort as strings. */
export type CalendarDate = string;

/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function isCalendarDate(text: string): boolean {
  return /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) && new Date(text).toJSON()?.slice(0, 10) === text;
}

/** The calendar date that `instant` has in the runtime's local time zone. */
export function toLocalCalendarDate(instant: Date): CalendarDate {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

/** Local noon of `date`, for date pickers. Noon exists on every day, whatever the DST rule. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** The calendar date that `instant` has in the IANA zone `timeZone`. */
export function toZonedCalendarDate(instant: Date, timeZone: string): CalendarDate {
  let dateFormat = dateFormatsByTimeZone.get(timeZone);
  if (!dateFormat) {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    dateFormat = new Intl.DateTimeFormat('en-US', { timeZone, ...fields });
    dateFormatsByTimeZone.set(timeZone, dateFormat);
  }
  const [month, day, year] = dateFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(new Date(date)).add(dayCount, 'days').toISOString().slice(0, 10);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return moment.utc(new Date(date)).add(monthCount, 'months').toISOString().slice(0, 10);
}

/** `to` minus `from` in days; negative when `to` is earlier. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return moment.utc(new Date(to)).diff(new Date(from), 'days');
}

export const calendarDateSchema: Joi.StringSchema = Joi.string()
  .custom((text: string, helpers) =>
    isCalendarDate(text) ? text : reportViolation(helpers, 'date.invalid'),
  )
  .messages({ 'string.empty': 'date.required' });

export const timestampSchema: Joi.StringSchema = Joi.string().isoDate();
