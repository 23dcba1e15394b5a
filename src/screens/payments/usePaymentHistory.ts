import type { PaymentMonthIndex } from '@bluewren/contract/payments';
import { useMemo } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useRecord, type RecordState } from '../../hooks/useRecord';
import { getMonthCache } from '../../services/payments/monthCache';
import { PaymentHistory } from '../../services/payments/PaymentHistory';
import { paymentHistoryRecord } from '../../services/payments/paymentHistoryRecord';

interface PaymentHistoryResult {
  record: RecordState<PaymentMonthIndex>;
  /** Undefined until the whole history is on the phone. */
  history: PaymentHistory | undefined;
}

export function usePaymentHistory(): PaymentHistoryResult {
  const { store } = useAccount();
  const record = useRecord(paymentHistoryRecord);
  const months = record.data?.items;
  const history = useMemo(
    () => months && new PaymentHistory(months, getMonthCache(store)),
    [months, store],
  );
  return { record, history };
}
