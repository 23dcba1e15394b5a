import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { EmptyState } from '../../components/states/EmptyState';
import { useDevice } from '../../hooks/useServices';
import { QueueStorage } from '../../services/uploads/QueueStorage';

/** Offers a retry and, for a key that the phone has lost for good, a new empty queue. */
export function UnreadableQueueState({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useMutation({
    mutationFn: () => QueueStorage.reset(device),
    onSuccess: () => onRetry(),
  });
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('uploads.unreadable.title')}
      message={t('uploads.unreadable.message')}
    >
      <Button variant="outlined" icon="refresh-cw" label={t('common.tryAgain')} onPress={onRetry} />
      <Button
        variant="text"
        tone="danger"
        label={t('uploads.unreadable.reset')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          tone="danger"
          title={t('uploads.unreadable.resetTitle')}
          message={t('uploads.unreadable.resetMessage')}
          confirmLabel={t('uploads.unreadable.resetConfirm')}
          isBusy={reset.isPending}
          onConfirm={reset.mutate}
          onCancel={() => setIsConfirming(false)}
        >
          {reset.isError && <ErrorNotice error={reset.error} />}
        </ConfirmDialog>
      )}
    </EmptyState>
  );
}
