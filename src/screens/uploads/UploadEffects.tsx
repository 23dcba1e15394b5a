import { useEffect } from 'react';
import { useRecord } from '../../hooks/useRecord';
import { receiptsRecord } from '../../services/submissions/receiptsRecord';
import { useUploadQueue } from './useUploadQueue';

/** Runs the upload queue while the customer is signed in, whichever screen is open. */
export function UploadEffects(): null {
  const queue = useUploadQueue().data;
  const receipts = useRecord(receiptsRecord).data?.items;
  useEffect(() => {
    void queue?.applyReceipts(receipts ?? []);
  }, [queue, receipts]);
  return null;
}
