import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecord';
import { removeExpiredAttempts } from '../../services/submissions/attemptStore';
import { receiptsRecord } from '../../services/submissions/receiptsRecord';
import { useFormRecordPrefetch } from './useFormRecordPrefetch';

/** Saves the receipts and the forms' records for offline use, and expires abandoned attempts. */
export function ReceiptEffects(): null {
  const account = useAccount();
  const savedReceipts = useRecord(receiptsRecord).saved;
  useFormRecordPrefetch();
  useEffect(() => {
    if (savedReceipts) {
      removeExpiredAttempts(account, savedReceipts);
    }
  }, [account, savedReceipts]);
  return null;
}
