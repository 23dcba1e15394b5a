import type { DateRange } from '@bluewren/contract/dates';
import { formatMoney } from '@bluewren/contract/money';
import type { Payment } from '@bluewren/contract/payments';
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
