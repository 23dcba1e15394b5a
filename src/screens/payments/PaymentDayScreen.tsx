import { formatMoney } from '@bluewren/contract/money';
import { isScheduledPayment, sumAmounts, type Payment } from '@bluewren/contract/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RecordPage } from '../../components/page/RecordPage';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { getDisplayStatus } from '../../services/payments/paymentStatus';
import { AmountHeading } from './detail/AmountHeading';
import { MissingPayment } from './detail/MissingPayment';
import { PaymentDetails } from './detail/PaymentDetails';
import { PaymentHelpButton } from './PaymentHelpButton';
import { PaymentRow } from './PaymentRow';
import { ShareCsvButton } from './ShareCsvButton';
import { usePaymentHistory } from './usePaymentHistory';

/** The payments that Home's amount sums, or the paid ones if they were paid since Home was fetched. */
function selectDayPayments(dayRows: Payment[]): Payment[] {
  return dayRows.some(isScheduledPayment)
    ? dayRows.filter(isScheduledPayment)
    : dayRows.filter(({ kind, status }) => kind === 'payment' && status === 'paid');
}

/** What Home's next payment consists of: the detail of one payment, or a list of several. */
export function PaymentDayScreen({ route }: ScreenProps<'PaymentDay'>): ReactElement {
  const { t } = useTranslation();
  const { record, history } = usePaymentHistory();
  const today = useToday();
  const { date } = route.params;
  const payments = selectDayPayments(history?.listPayments({ from: date, to: date }) ?? []);
  const [firstPayment] = payments;

  function renderContent(): ReactElement {
    if (!history || !firstPayment) {
      return <MissingPayment record={record} />;
    }
    if (payments.length === 1) {
      return <PaymentDetails history={history} payment={firstPayment} />;
    }
    return (
      <>
        <AmountHeading
          title={t('nextPayment.paymentCount', { count: payments.length })}
          amount={formatMoney(sumAmounts(payments))}
          status={getDisplayStatus(firstPayment, today)}
          date={date}
        />
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} today={today} />
        ))}
        <AppText variant="label" color="mutedText" align="center">
          {t('nextPayment.separateDeposits')}
        </AppText>
        <PaymentHelpButton />
      </>
    );
  }

  return (
    <RecordPage record={record} headerAction={<ShareCsvButton payments={payments} />}>
      {renderContent}
    </RecordPage>
  );
}
