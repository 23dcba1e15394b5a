import { getFinancialYear } from '@bluewren/contract/financialYears';
import { formatMoney } from '@bluewren/contract/money';
import type { TFunction } from 'i18next';
import type { DateFormatter } from '../../../i18n/dateFormatter';
import type { ChartBar } from '../../../services/payments/chartBars';
import type { ChartPeriod } from '../../../services/payments/chartPeriods';
import { getFilterRange, type HistoryQuery } from '../../../services/payments/historyFilter';
import { getNetCents } from '../../../services/payments/historyRows';
import { findRangeName, formatDateRange } from '../paymentText';

export function getAxisLabel({ formatDate }: DateFormatter, period: ChartPeriod): string {
  const { from, to } = period;
  switch (period.unit) {
    case 'day':
    case 'week':
      return [...new Set([from, to])].map((date) => Number(date.slice(8))).join('-');
    case 'month':
    case 'quarter':
      return [...new Set([from, to].map((date) => formatDate(date, 'shortMonth')))].join('-');
    case 'financialYear':
      return `${getFinancialYear(from).slice(2, 4)}-${getFinancialYear(to).slice(5)}`;
  }
}

/** The figures of `bar`, for screen readers. */
export function describeBar(t: TFunction, dateFormatter: DateFormatter, bar: ChartBar): string {
  const { period, incomingCents, outgoingCents, upcomingCents } = bar;
  const parts = [
    findRangeName(dateFormatter, period) ?? formatDateRange(t, dateFormatter, period, 'long'),
    formatMoney(getNetCents(bar)),
  ];
  if (incomingCents !== 0 && outgoingCents !== 0) {
    parts.push(
      t('payments.incoming', { amount: formatMoney(incomingCents) }),
      t('payments.outgoing', { amount: formatMoney(-outgoingCents) }),
    );
  }
  if (upcomingCents !== 0) {
    parts.push(t('payments.stillToCome', { amount: formatMoney(upcomingCents) }));
  }
  return parts.join(', ');
}

/** Names what the total covers, such as "Paid to you since 1 July". */
export function describeTotal(
  t: TFunction,
  dateFormatter: DateFormatter,
  { section, filter, today }: HistoryQuery,
): string {
  const subject = t(`payments.total.subject.${section}`);
  const range = getFilterRange(filter, today);
  if (!range) {
    return t(`payments.total.all.${section}`);
  }
  const isOpenEnded = filter.preset === 'lastThreeMonths' || filter.preset === 'thisFinancialYear';
  if (isOpenEnded && !filter.selectedPeriod) {
    const date = dateFormatter.formatDate(range.from, 'dayMonth');
    return t('payments.total.since', { subject, date });
  }
  const period = findRangeName(dateFormatter, range);
  return period === undefined
    ? t('payments.total.custom', { subject })
    : t('payments.total.inPeriod', { subject, period });
}
