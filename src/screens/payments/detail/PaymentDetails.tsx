import { countDaysBetween, type CalendarDate, type DateRange } from '@bluewren/contract/dates';
import { DEBT_REPAYMENT_CATEGORY, type Payment } from '@bluewren/contract/payments';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useToday } from '../../../hooks/useToday';
import type { DateStyle } from '../../../i18n/dateFormatter';
import { findPaymentChange } from '../../../services/payments/paymentChange';
import type { PaymentHistory } from '../../../services/payments/PaymentHistory';
import { getDisplayStatus } from '../../../services/payments/paymentStatus';
import { PaymentHelpButton } from '../PaymentHelpButton';
import { formatDateRange, formatPaymentAmount } from '../paymentText';
import { AmountHeading } from './AmountHeading';
import { BreakdownCard } from './BreakdownCard';
import { PaymentNotice } from './PaymentNotice';

interface PaymentDetailsProps {
  history: PaymentHistory;
  payment: Payment;
}

const HALF_YEAR_DAYS = 182;

/** Omits the years of a period that is close enough to the payment date to imply them. */
function getPeriodStyle({ from, to }: DateRange, paymentDate: CalendarDate): DateStyle {
  const isNear = (date: CalendarDate): boolean =>
    Math.abs(countDaysBetween(date, paymentDate)) < HALF_YEAR_DAYS;
  return isNear(from) && isNear(to) ? 'shortDayMonth' : 'medium';
}

export function PaymentDetails({ history, payment }: PaymentDetailsProps): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const navigation = useNavigation();
  const { type, date, description, period, accountEnding, lines = [] } = payment;
  const status = getDisplayStatus(payment, useToday());
  const change = findPaymentChange(history, payment);
  const isPayable = payment.kind === 'payment' && (status === 'paid' || status === 'scheduled');
  const facts = [
    { label: t('paymentDetail.description'), value: description },
    {
      label: t('paymentDetail.period'),
      value: period && formatDateRange(t, dateFormatter, period, getPeriodStyle(period, date)),
    },
    {
      label: t(isPayable ? 'paymentDetail.paidInto' : 'paymentDetail.account'),
      value: accountEnding && t('paymentDetail.accountEnding', { accountEnding }),
    },
  ].filter((fact) => fact.value);
  return (
    <>
      <AmountHeading
        title={type}
        amount={formatPaymentAmount(payment)}
        status={status}
        date={date}
      />
      <PaymentNotice status={status} change={change} />
      <BreakdownCard
        payment={payment}
        lineChanges={change?.lineChanges ?? []}
        totalLabel={t(isPayable ? 'paymentDetail.paidToYou' : 'paymentDetail.total')}
      />
      {facts.length > 0 && (
        <Card>
          {facts.map((fact) => (
            <DetailRow key={fact.label} {...fact} />
          ))}
        </Card>
      )}
      {lines.some((line) => line.category === DEBT_REPAYMENT_CATEGORY) && (
        <Button
          variant="outlined"
          label={t('paymentDetail.seeDebts')}
          onPress={() => navigation.navigate('Debts')}
        />
      )}
      <PaymentHelpButton />
    </>
  );
}
