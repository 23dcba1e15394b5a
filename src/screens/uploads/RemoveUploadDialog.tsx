import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useToast } from '../../components/overlays/ToastProvider';
import type { UploadQueue } from '../../services/uploads/UploadQueue';

interface RemoveUploadDialogProps {
  queue: UploadQueue;
  uploadId: string;
  onClose(): void;
}

export function RemoveUploadDialog({
  queue,
  uploadId,
  onClose,
}: RemoveUploadDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const removal = useMutation({
    mutationFn: () => queue.removeUpload(uploadId),
    onSuccess(outcome) {
      showToast(t(`uploads.remove.${outcome}`));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      tone="danger"
      title={t('uploads.remove.title')}
      message={t('uploads.remove.message')}
      confirmLabel={t('uploads.remove.confirm')}
      cancelLabel={t('uploads.remove.cancel')}
      isBusy={removal.isPending}
      onConfirm={removal.mutate}
      onCancel={onClose}
    >
      {removal.isError && <Notice tone="danger" message={t('uploads.remove.outcomeUnknown')} />}
    </ConfirmDialog>
  );
}
