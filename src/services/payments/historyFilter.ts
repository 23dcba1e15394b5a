import {
  addMonths,
  calendarDateSchema,
  type CalendarDate,
  type DateRange,
} from '@bluewren/contract/dates';
import {
  addFinancialYears,
  getFinancialYear,
  getFinancialYearRange,
} from '@bluewren/contract/financialYears';
import { rangeEndSchema, type Payment } from '@bluewren/contract/payments';
import Joi from 'joi';
import type { PaymentHistory } from './PaymentHistory';
import { createSearchMatcher, searchTextSchema } from './paymentSearch';
import {
  DISPLAY_STATUSES,
  getDisplayStatus,
  getHistorySection,
  type DisplayStatus,
  type HistorySection,
} from './paymentStatus';

const RANGE_PRESETS = [
  'lastThreeMonths',
  'thisFinancialYear',
  'lastFinancialYear',
  'all',
  'custom',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** `from` and `to` apply only to the `custom` preset. An empty list matches every row. */
export interface HistoryFilter extends DateRange {
  preset: RangePreset;
  types: string[];
  statuses: DisplayStatus[];
  searchText: string;
  /** The period of a tapped chart bar, which narrows the preset until it is removed. */
  selectedPeriod?: DateRange;
}

export type FilterOptions = Pick<HistoryFilter, 'types' | 'statuses'>;

export interface HistoryQuery {
  section: HistorySection;
  filter: HistoryFilter;
  today: CalendarDate;
}

export const historyFilterSchema: Joi.ObjectSchema<HistoryFilter> = Joi.object({
  preset: Joi.valid(...RANGE_PRESETS),
  from: Joi.when('preset', { is: 'custom', then: calendarDateSchema }),
  to: Joi.when('preset', { is: 'custom', then: rangeEndSchema }),
  types: Joi.array(),
  statuses: Joi.array(),
  searchText: searchTextSchema,
  selectedPeriod: Joi.any().strip(),
});

export const EMPTY_FILTER: HistoryFilter = {
  preset: 'all',
  from: '',
  to: '',
  types: [],
  statuses: [],
  searchText: '',
};

export function listRangePresets(section: HistorySection): readonly RangePreset[] {
  return section === 'upcoming' ? ['all', 'custom'] : RANGE_PRESETS;
}

export function getDefaultFilter(section: HistorySection, today: CalendarDate): HistoryFilter {
  if (section === 'upcoming') {
    return EMPTY_FILTER;
  }
  // In July, the new financial year may not yet include the latest payment.
  const isJuly = today.slice(5, 7) === '07';
  return { ...EMPTY_FILTER, preset: isJuly ? 'lastThreeMonths' : 'thisFinancialYear' };
}

/** The dates that `filter` includes; undefined for all dates. */
export function getFilterRange(filter: HistoryFilter, today: CalendarDate): DateRange | undefined {
  if (filter.selectedPeriod) {
    return filter.selectedPeriod;
  }
  switch (filter.preset) {
    case 'lastThreeMonths':
      return { from: addMonths(today, -3), to: today };
    case 'thisFinancialYear':
      return getFinancialYearRange(getFinancialYear(today));
    case 'lastFinancialYear':
      return getFinancialYearRange(addFinancialYears(getFinancialYear(today), -1));
    case 'custom':
      return { from: filter.from, to: filter.to };
    case 'all':
      return undefined;
  }
}

/** The rows of the section that match the filter. Upcoming is soonest first, the others newest first. */
export function selectPayments(
  history: PaymentHistory,
  { section, filter, today }: HistoryQuery,
): Payment[] {
  const { types, statuses } = filter;
  const isUpcoming = section === 'upcoming';
  const matchesSearch = createSearchMatcher(filter.searchText);
  const payments = history
    .listPayments(getFilterRange(filter, today) ?? (isUpcoming ? { from: today } : undefined))
    .filter(
      (payment) =>
        getHistorySection(payment, today) === section &&
        (types.length === 0 || types.includes(payment.type)) &&
        (statuses.length === 0 || statuses.includes(getDisplayStatus(payment, today))) &&
        (filter.searchText === '' || matchesSearch(payment)),
    );
  return isUpcoming ? payments.reverse() : payments;
}

/** The types and statuses that occur in the section, and any that the filter already holds. */
export function listFilterOptions(
  history: PaymentHistory,
  { section, filter, today }: HistoryQuery,
): FilterOptions {
  const types = new Set(filter.types);
  const statuses = new Set(filter.statuses);
  for (const payment of selectPayments(history, { section, filter: EMPTY_FILTER, today })) {
    types.add(payment.type);
    statuses.add(getDisplayStatus(payment, today));
  }
  return {
    types: [...types].sort(),
    statuses: DISPLAY_STATUSES.filter((status) => statuses.has(status)),
  };
}
