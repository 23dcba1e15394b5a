import type { DateRange } from '@bluewren/contract/dates';
import {
  formatFinancialYear,
  getFinancialYear,
  getFinancialYearRange,
} from '@bluewren/contract/financialYears';
import { formatMoney } from '@bluewren/contract/money';
import { getCalendarMonth, getMonthRange, type Payment } from '@bluewren/contract/payments';
import type { TFunction } from 'i18next';
import type { DateFormatter, DateStyle } from '../../i18n/dateFormatter';
import type { DisplayStatus } from '../../services/payments/paymentStatus';
import type { Tone } from '../../theme/colors';

export const statusTones: Record<DisplayStatus, Tone> = {
  scheduled: 'brand',
  paid: 'success',
  completed: 'success',
  unconfirmed: 'warning',
  cancelled: 'danger',
};

/** A transaction is known by its merchant or purpose, and a payment by its type. */
export function getPaymentTitle({ kind, type, description }: Payment): string {
  return kind === 'transaction' && description !== '' ? description : type;
}

export function formatPaymentAmount({ kind, amountCents }: Payment): string {
  const sign = kind === 'transaction' && amountCents > 0 ? '+' : '';
  return sign + formatMoney(amountCents);
}

export function formatDateRange(
  t: TFunction,
  { formatDate }: DateFormatter,
  { from, to }: DateRange,
  style: DateStyle = 'medium',
): string {
  return from === to
    ? formatDate(from, style)
    : t('payments.dateRange', { from: formatDate(from, style), to: formatDate(to, style) });
}

/** The name of `range` if it is exactly one month or one financial year. */
export function findRangeName({ formatDate }: DateFormatter, range: DateRange): string | undefined {
  const equalsRange = ({ from, to }: DateRange): boolean => from === range.from && to === range.to;
  if (equalsRange(getMonthRange(getCalendarMonth(range.from)))) {
    return formatDate(range.from, 'monthYear');
  }
  const financialYear = getFinancialYear(range.from);
  return equalsRange(getFinancialYearRange(financialYear))
    ? formatFinancialYear(financialYear)
    : undefined;
}
