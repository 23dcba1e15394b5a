import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecord';
import { removeAcceptedAttempts } from '../../services/submissions/attemptStore';
import { receiptsRecord } from '../../services/submissions/receiptsRecord';

/** After this long, a form that is sent again is a new submission and no longer a retry. */
const RETRY_WINDOW_MS = 7 * 24 * 60 * 60_000;

/** Keeps the receipts saved for offline use, and expires accepted attempts that were never retried. */
export function ReceiptEffects(): null {
  const account = useAccount();
  const receipts = useRecord(receiptsRecord).data?.items;
  useEffect(() => {
    const cutoffMs = account.clock.getTime().getTime() - RETRY_WINDOW_MS;
    const oldReceipts = receipts?.filter(({ sentAt }) => Date.parse(sentAt) < cutoffMs);
    removeAcceptedAttempts(account, oldReceipts ?? []);
  }, [account, receipts]);
  return null;
}
