import type { ReactElement } from 'react';
import { RecordPage } from '../../components/page/RecordPage';
import type { ScreenProps } from '../../navigation/types';
import { MissingPayment } from './detail/MissingPayment';
import { PaymentDetails } from './detail/PaymentDetails';
import { ShareCsvButton } from './ShareCsvButton';
import { usePaymentHistory } from './usePaymentHistory';

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>): ReactElement {
  const { record, history } = usePaymentHistory();
  const payment = history?.findNewestPayment(({ id }) => id === route.params.paymentId);
  return (
    <RecordPage record={record} headerAction={payment && <ShareCsvButton payments={[payment]} />}>
      {() =>
        history && payment ? (
          <PaymentDetails history={history} payment={payment} />
        ) : (
          <MissingPayment record={record} />
        )
      }
    </RecordPage>
  );
}
