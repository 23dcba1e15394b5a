import type Joi from 'joi';
import { addMonths, calendarDateSchema, isCalendarDate, type CalendarDate } from './dates';
import type { MessageKey } from './validation/messages';
import { reportViolation } from './validation/validate';

/** A date at most `monthCount` months after the validation context's `today`, when that is given. */
export function createBoundedDateSchema(monthCount: number, key: MessageKey): Joi.StringSchema {
  return calendarDateSchema.custom((date: CalendarDate, helpers) => {
    const today: CalendarDate | undefined = helpers.prefs.context?.today;
    return today && isCalendarDate(date) && date > addMonths(today, monthCount)
      ? reportViolation(helpers, key, { limit: monthCount })
      : date;
  });
}
