import type { CalendarDate } from '@bluewren/contract/dates';
import type { Payment } from '@bluewren/contract/payments';
import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useTextLayout } from '../../hooks/useTextLayout';
import { getDisplayStatus } from '../../services/payments/paymentStatus';
import { formatPaymentAmount, getPaymentTitle, statusTones } from './paymentText';

interface PaymentRowProps {
  payment: Payment;
  today: CalendarDate;
}

export const PaymentRow: ComponentType<PaymentRowProps> = memo(function PaymentRow({
  payment,
  today,
}: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { isStacked } = useTextLayout();
  const navigation = useNavigation();
  const status = getDisplayStatus(payment, today);
  const statusLabel = t(`payments.status.${status}`);
  const title = getPaymentTitle(payment);
  const amount = formatPaymentAmount(payment);
  const date = formatDate(payment.date, 'shortWeekdayDayMonth');
  return (
    <ListCard
      accessibilityLabel={[title, amount, statusLabel, formatDate(payment.date, 'full')].join(', ')}
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
      style={isStacked ? styles.stack : styles.row}
    >
      <View style={!isStacked && styles.fill}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="label" color="mutedText">
          {title === payment.type ? date : `${date} · ${payment.type}`}
        </AppText>
      </View>
      <View style={isStacked ? styles.alignedStart : styles.alignedEnd}>
        <AppText
          weight="bold"
          isNumeric
          color={status === 'cancelled' ? 'mutedText' : 'text'}
          style={status === 'cancelled' && styles.cancelledAmount}
        >
          {amount}
        </AppText>
        <Pill label={statusLabel} tone={statusTones[status]} />
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stack: { gap: 6 },
  fill: { flex: 1 },
  alignedStart: { alignItems: 'flex-start' },
  alignedEnd: { alignItems: 'flex-end' },
  cancelledAmount: { textDecorationLine: 'line-through' },
});
