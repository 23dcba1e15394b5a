import { formatMoney } from '@bluewren/contract/money';
import type { NextPayment } from '@bluewren/contract/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { GradientPanel } from '../../components/GradientPanel';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { gradients } from '../../theme/colors';

export function NextPaymentCard({
  nextPayment,
}: {
  nextPayment: NextPayment | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    nextPayment && (
      <GradientPanel gradient={gradients.brand}>
        <AppText weight="semibold" color="onGradient">
          {t('nextPayment.title')}
        </AppText>
        <AppText variant="amount" color="onGradient">
          {formatMoney(nextPayment.amountCents)}
        </AppText>
        <AppText color="onGradient">{formatDate(nextPayment.date, 'weekdayDayMonth')}</AppText>
      </GradientPanel>
    )
  );
}
