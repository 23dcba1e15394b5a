import { formatMoney } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { PaymentChange } from '../../../services/payments/paymentChange';
import type { DisplayStatus } from '../../../services/payments/paymentStatus';
import { describeChange, getChangeDirection } from './describeChange';

interface PaymentNoticeProps {
  status: DisplayStatus;
  change: PaymentChange | undefined;
}

const appearancesByDirection = {
  less: { tone: 'warning', icon: 'arrow-down-right' },
  more: { tone: 'success', icon: 'arrow-up-right' },
  same: { tone: 'neutral', icon: 'arrow-right' },
} as const;

/** Explains why a row is in no total, or else what changed since the last payment of its type. */
export function PaymentNotice({ status, change }: PaymentNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  if (status === 'cancelled' || status === 'unconfirmed') {
    return <Notice tone="neutral" message={t(`paymentDetail.notices.${status}`)} />;
  }
  if (!change) {
    return null;
  }
  const direction = getChangeDirection(change);
  const amount = formatMoney(Math.abs(change.differenceCents));
  return (
    <Notice
      {...appearancesByDirection[direction]}
      title={t(`paymentChange.titles.${direction}`, { amount })}
      message={describeChange(t, dateFormatter, change)}
    />
  );
}
