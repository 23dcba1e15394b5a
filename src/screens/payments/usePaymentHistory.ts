import type { PaymentMonthIndex } from '@bluewren/contract/payments';
import { useMemo } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useRecord, type RecordState } from '../../hooks/useRecord';
import { getMonthCache } from '../../services/payments/monthCache';
import { PaymentHistory } from '../../services/payments/PaymentHistory';
import { paymentHistoryRecord } from '../../services/payments/paymentHistoryRecord';
import { homeRecord } from '../../services/records/homeRecord';
import { reloadRecords } from '../../services/records/recordQueries';

interface PaymentHistoryResult {
  record: RecordState<PaymentMonthIndex>;
  /** Undefined until the whole history is on the phone. */
  history: PaymentHistory | undefined;
}

export function usePaymentHistory(): PaymentHistoryResult {
  const account = useAccount();
  const record = useRecord(paymentHistoryRecord);
  const months = record.data?.items;
  const history = useMemo(
    () => months && new PaymentHistory(months, getMonthCache(account.store)),
    [months, account],
  );

  async function refreshWithHome(): Promise<void> {
    await record.refresh();
    await reloadRecords(account, [homeRecord]);
  }

  return { record: { ...record, refresh: refreshWithHome }, history };
}
