import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '@bluewren/contract/dates';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Pill';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useToday } from '../../../hooks/useToday';
import type { DisplayStatus } from '../../../services/payments/paymentStatus';
import { statusTones } from '../paymentText';

interface AmountHeadingProps {
  title: string;
  amount: string;
  status: DisplayStatus;
  date: CalendarDate;
}

export function AmountHeading({ title, amount, status, date }: AmountHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const isThisYear = date.slice(0, 4) === useToday().slice(0, 4);
  const dateText = formatDate(date, isThisYear ? 'weekdayDayMonth' : 'full');
  return (
    <View style={styles.heading}>
      <AppText role="heading" weight="semibold" color="mutedText" align="center">
        {title}
      </AppText>
      <AppText
        variant="amount"
        align="center"
        color={status === 'cancelled' ? 'mutedText' : 'text'}
        style={status === 'cancelled' && styles.cancelledAmount}
      >
        {amount}
      </AppText>
      <View style={styles.status}>
        <Pill
          tone={statusTones[status]}
          label={t(`paymentDetail.status.${status}`, { date: dateText })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 6, gap: 2 },
  status: { alignItems: 'center' },
  cancelledAmount: { textDecorationLine: 'line-through' },
});
