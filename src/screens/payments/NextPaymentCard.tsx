import { countDaysBetween } from '@bluewren/contract/dates';
import { formatMoney } from '@bluewren/contract/money';
import { findNextPayment, type NextPayment } from '@bluewren/contract/payments';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { NextPaymentPanel } from './NextPaymentPanel';
import { usePaymentHistory } from './usePaymentHistory';

function describeCountdown(t: TFunction, dayCount: number): string {
  if (dayCount > 1) {
    return t('nextPayment.inDays', { count: dayCount });
  }
  return t(dayCount === 0 ? 'nextPayment.today' : 'nextPayment.tomorrow');
}

function ScheduledPaymentCard({ date, amountCents }: NextPayment): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const navigation = useNavigation();
  return (
    <NextPaymentPanel
      badge={describeCountdown(t, countDaysBetween(useToday(), date))}
      caption={formatDate(date, 'weekdayDayMonth')}
      actionLabel={t('nextPayment.details')}
      onPress={() => navigation.navigate('PaymentDay', { date })}
    >
      <AppText variant="amount" color="onGradient">
        {formatMoney(amountCents)}
      </AppText>
    </NextPaymentPanel>
  );
}

function NoPaymentCard({ reason }: { reason: 'none' | 'outdated' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <NextPaymentPanel
      caption={t(`nextPayment.${reason}.message`)}
      actionLabel={t('nextPayment.pastPayments')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Payments', params: { section: 'past' } })
      }
    >
      <AppText variant="title" color="onGradient">
        {t(`nextPayment.${reason}.title`)}
      </AppText>
    </NextPaymentPanel>
  );
}

/** Takes the next payment from the saved history, for when the one saved with Home has passed. */
function SavedScheduleCard(): ReactElement {
  const today = useToday();
  const { history } = usePaymentHistory();
  const nextPayment = findNextPayment(history?.listPayments({ from: today }) ?? [], today);
  return nextPayment ? (
    <ScheduledPaymentCard {...nextPayment} />
  ) : (
    <NoPaymentCard reason="outdated" />
  );
}

export function NextPaymentCard({
  nextPayment,
}: {
  nextPayment: NextPayment | null;
}): ReactElement {
  const today = useToday();
  if (!nextPayment) {
    return <NoPaymentCard reason="none" />;
  }
  return nextPayment.date < today ? (
    <SavedScheduleCard />
  ) : (
    <ScheduledPaymentCard {...nextPayment} />
  );
}
