import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecord';
import { removeExpiredAttempts } from '../../services/submissions/attemptStore';
import { receiptsRecord } from '../../services/submissions/receiptsRecord';

/** Saves the receipts for offline use, and expires abandoned attempts. */
export function ReceiptEffects(): null {
  const account = useAccount();
  const savedReceipts = useRecord(receiptsRecord).saved;
  useEffect(() => {
    if (savedReceipts) {
      removeExpiredAttempts(account, savedReceipts);
    }
  }, [account, savedReceipts]);
  return null;
}
