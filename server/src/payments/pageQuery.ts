import { calendarDateSchema, isCalendarDate, type CalendarDate } from '@bluewren/contract/dates';
import { rangeEndSchema } from '@bluewren/contract/payments';
import Joi from 'joi';

/** The sort key of the last row of the previous page. */
interface PageCursor {
  date: CalendarDate;
  id: string;
}

export interface PageQuery {
  from?: CalendarDate;
  to?: CalendarDate;
  limit: number;
  cursor?: PageCursor;
  refresh?: boolean;
}

const DATE_LENGTH = 'YYYY-MM-DD'.length;

export function encodeCursor({ date, id }: PageCursor): string {
  return Buffer.from(date + id).toString('base64url');
}

function decodeCursor(text: string, helpers: Joi.CustomHelpers): PageCursor | Joi.ErrorReport {
  const sortKey = Buffer.from(text, 'base64url').toString();
  const date = sortKey.slice(0, DATE_LENGTH);
  return isCalendarDate(date) && !sortKey.includes('\0')
    ? { date, id: sortKey.slice(DATE_LENGTH) }
    : helpers.error('any.invalid');
}

export const pageQuerySchema: Joi.ObjectSchema<PageQuery> = Joi.object({
  from: calendarDateSchema,
  to: rangeEndSchema,
  limit: Joi.number().integer().min(1).max(1000).default(50),
  cursor: Joi.string().max(512).custom(decodeCursor),
  refresh: Joi.boolean(),
});
