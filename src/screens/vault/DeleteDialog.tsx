import type { VaultItem } from '@bluewren/contract/vault';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useToast } from '../../components/overlays/ToastProvider';
import { useAccount } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useServices';
import { deleteVaultItem } from '../../services/vault/vaultChanges';

export function DeleteDialog({
  item,
  onClose,
}: {
  item: VaultItem;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const account = useAccount();
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: () => deleteVaultItem(device, account, item),
    onSuccess: () => showToast(t('vault.delete.done')),
  });
  const messageName = item.letterId === null ? 'message' : 'letterMessage';
  return (
    <ConfirmDialog
      title={t('vault.delete.title')}
      message={t(`vault.delete.${messageName}`, { title: item.title })}
      confirmLabel={t('vault.delete.action')}
      tone="danger"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {deletion.isError && <ErrorNotice error={deletion.error} />}
    </ConfirmDialog>
  );
}
