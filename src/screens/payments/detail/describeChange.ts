import { formatMoney } from '@bluewren/contract/money';
import type { TFunction } from 'i18next';
import type { DateFormatter } from '../../../i18n/dateFormatter';
import type { PaymentChange } from '../../../services/payments/paymentChange';

export type ChangeDirection = 'less' | 'more' | 'same';

export function getChangeDirection({ differenceCents }: PaymentChange): ChangeDirection {
  if (differenceCents === 0) {
    return 'same';
  }
  return differenceCents < 0 ? 'less' : 'more';
}

/** One sentence that names the two largest line changes and counts the others. */
export function describeChange(
  t: TFunction,
  { formatDate }: DateFormatter,
  { previous, differenceCents, lineChanges }: PaymentChange,
): string {
  const [first, second, ...others] = lineChanges.map((change) =>
    t(`paymentChange.clauses.${change.kind}`, {
      label: change.label ?? t('paymentDetail.remainder'),
      amount: formatMoney(Math.abs(change.differenceCents)),
    }),
  );
  if (first === undefined) {
    return t(differenceCents === 0 ? 'paymentChange.unchanged' : 'paymentChange.unexplained', {
      amount: formatMoney(previous.amountCents),
      date: formatDate(previous.date),
    });
  }
  if (second === undefined) {
    return t('paymentChange.oneChange', { first });
  }
  return others.length === 0
    ? t('paymentChange.twoChanges', { first, second })
    : t('paymentChange.moreChanges', { first, second, count: others.length });
}
