import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastProvider';
import { useRecord } from '../../hooks/useRecord';
import { receiptsRecord } from '../../services/submissions/receiptsRecord';
import { useUploadQueue } from './useUploadQueue';

/** Runs the upload queue while the customer is signed in, whichever screen is open. */
export function UploadEffects(): null {
  const { t } = useTranslation();
  const showToast = useToast();
  const queue = useUploadQueue().data;
  const receipts = useRecord(receiptsRecord).data?.items;

  useEffect(() => {
    void queue?.applyReceipts(receipts ?? []);
  }, [queue, receipts]);

  useEffect(
    () =>
      queue?.store.subscribe((state, previousState) => {
        if (state.latestReference !== previousState.latestReference) {
          showToast(t('uploads.sentTitle'));
        }
      }),
    [queue, showToast, t],
  );
  return null;
}
