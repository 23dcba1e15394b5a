import type { CalendarDate, Timestamp } from '@bluewren/contract/dates';
import moment from 'moment';
import { dateLocales, type DatePatterns } from './dateLocales';
import type { LanguageCode } from './languages';

export type DateStyle = keyof DatePatterns;

export interface DateFormatter {
  /** Formats a calendar date, which is the same in every time zone. */
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** Formats an instant in the phone's time zone. */
  formatTimestamp(timestamp: Timestamp, style?: DateStyle): string;
}

function getMomentLocale(languageCode: string): string {
  return `${languageCode}-bluewren`;
}

for (const [languageCode, { names }] of Object.entries(dateLocales)) {
  moment.defineLocale(getMomentLocale(languageCode), { ...names });
}
// `defineLocale` also changes the global locale.
moment.locale('en');

export function createDateFormatter(languageCode: LanguageCode): DateFormatter {
  const locale = getMomentLocale(languageCode);
  const { patterns } = dateLocales[languageCode];
  return {
    formatDate: (date, style = 'long') =>
      moment.utc(new Date(date)).locale(locale).format(patterns[style]),
    formatTimestamp: (timestamp, style = 'dateTime') =>
      moment(new Date(timestamp)).locale(locale).format(patterns[style]),
  };
}
