import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';
import { RecordPlaceholder } from '../../../components/states/RecordPlaceholder';
import type { RecordState } from '../../../hooks/useRecord';
import { paymentHistoryRecord } from '../../../services/payments/paymentHistoryRecord';
import { getRecordQueryKey } from '../../../services/records/recordQueries';
import { PaymentHelpButton } from '../PaymentHelpButton';

/** Shown for a payment that the saved history lacks. Only an up-to-date history proves its removal. */
export function MissingPayment({ record }: { record: RecordState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const isFetching = useIsFetching({ queryKey: getRecordQueryKey(paymentHistoryRecord) }) > 0;
  if (isFetching || record.error) {
    return <RecordPlaceholder record={record} />;
  }
  return (
    <EmptyState
      icon="search"
      title={t('paymentDetail.removed.title')}
      message={t('paymentDetail.removed.message')}
    >
      <PaymentHelpButton />
    </EmptyState>
  );
}
