import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { paymentHistoryRecord } from '../../services/payments/paymentHistoryRecord';
import { homeRecord } from '../../services/records/homeRecord';
import {
  createRecordQuery,
  prefetchRecord,
  reloadRecords,
} from '../../services/records/recordQueries';

/** Keeps the payment history on the phone. It follows each fetch of Home, so it never delays one. */
export function PaymentEffects(): null {
  const account = useAccount();
  const { data: home, isFetching } = useQuery(createRecordQuery(account, homeRecord));
  // React Query keeps this object's identity for as long as its value is unchanged.
  const nextPayment = home?.data.nextPayment;
  const previousNextPayment = useRef(nextPayment);

  useEffect(() => {
    if (isFetching) {
      return;
    }
    const previous = previousNextPayment.current;
    previousNextPayment.current = nextPayment;
    if (previous === undefined || previous === nextPayment) {
      void prefetchRecord(account, paymentHistoryRecord);
    } else {
      void reloadRecords(account, [paymentHistoryRecord]);
    }
  }, [account, isFetching, nextPayment]);

  return null;
}
