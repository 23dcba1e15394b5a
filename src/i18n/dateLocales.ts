import type { LocaleSpecification } from 'moment';
import type { LanguageCode } from './languages';

export interface DatePatterns {
  /** Thursday 7 January 2027 */
  full: string;
  /** 7 January 2027 */
  long: string;
  /** 7 Jan 2027 */
  medium: string;
  /** Thursday 7 January */
  weekdayDayMonth: string;
  /** Thu 7 Jan */
  shortWeekdayDayMonth: string;
  /** 7 January */
  dayMonth: string;
  /** 7 Jan */
  shortDayMonth: string;
  /** January 2027 */
  monthYear: string;
  /** Jan */
  shortMonth: string;
  /** 2:30 pm */
  time: string;
  /** 7 January 2027, 2:30 pm */
  dateTime: string;
}

interface DateLocale {
  /** Names that replace moment's English ones. Digits stay ASCII, to match amounts and letters. */
  names: LocaleSpecification;
  patterns: DatePatterns;
}

const arabicMonths =
  'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' ');
const arabicWeekdays = 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'.split(' ');

export const dateLocales: Record<LanguageCode, DateLocale> = {
  en: {
    names: {},
    patterns: {
      full: 'dddd D MMMM YYYY',
      long: 'D MMMM YYYY',
      medium: 'D MMM YYYY',
      weekdayDayMonth: 'dddd D MMMM',
      shortWeekdayDayMonth: 'ddd D MMM',
      dayMonth: 'D MMMM',
      shortDayMonth: 'D MMM',
      monthYear: 'MMMM YYYY',
      shortMonth: 'MMM',
      time: 'h:mm a',
      dateTime: 'D MMMM YYYY, h:mm a',
    },
  },
  ar: {
    names: {
      months: arabicMonths,
      weekdays: arabicWeekdays,
      meridiem: (hour) => (hour < 12 ? 'ص' : 'م'),
    },
    patterns: {
      full: 'dddd D MMMM YYYY',
      long: 'D MMMM YYYY',
      medium: 'D MMMM YYYY',
      weekdayDayMonth: 'dddd D MMMM',
      shortWeekdayDayMonth: 'dddd D MMMM',
      dayMonth: 'D MMMM',
      shortDayMonth: 'D MMMM',
      monthYear: 'MMMM YYYY',
      shortMonth: 'M',
      time: 'h:mm a',
      dateTime: 'D MMMM YYYY، h:mm a',
    },
  },
  zh: {
    names: {
      weekdays: '星期日 星期一 星期二 星期三 星期四 星期五 星期六'.split(' '),
      weekdaysShort: '周日 周一 周二 周三 周四 周五 周六'.split(' '),
      meridiem: (hour) => (hour < 12 ? '上午' : '下午'),
    },
    patterns: {
      full: 'YYYY年M月D日 dddd',
      long: 'YYYY年M月D日',
      medium: 'YYYY年M月D日',
      weekdayDayMonth: 'M月D日 dddd',
      shortWeekdayDayMonth: 'M月D日 ddd',
      dayMonth: 'M月D日',
      shortDayMonth: 'M月D日',
      monthYear: 'YYYY年M月',
      shortMonth: 'M月',
      time: 'ah:mm',
      dateTime: 'YYYY年M月D日 ah:mm',
    },
  },
  vi: {
    names: {
      weekdays: ['Chủ Nhật', 'Thứ Hai', 'Thứ Ba', 'Thứ Tư', 'Thứ Năm', 'Thứ Sáu', 'Thứ Bảy'],
      weekdaysShort: 'CN T2 T3 T4 T5 T6 T7'.split(' '),
    },
    patterns: {
      full: 'dddd, D [tháng] M [năm] YYYY',
      long: 'D [tháng] M [năm] YYYY',
      medium: 'D [thg] M, YYYY',
      weekdayDayMonth: 'dddd, D [tháng] M',
      shortWeekdayDayMonth: 'ddd, D [thg] M',
      dayMonth: 'D [tháng] M',
      shortDayMonth: 'D [thg] M',
      monthYear: '[Tháng] M [năm] YYYY',
      shortMonth: '[Th]M',
      time: 'HH:mm',
      dateTime: 'HH:mm, D [tháng] M [năm] YYYY',
    },
  },
};
