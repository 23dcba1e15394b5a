import { vaultTitleSchema, type VaultItem } from '@bluewren/contract/vault';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/fields/FormTextField';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useToast } from '../../components/overlays/ToastProvider';
import { useAccount } from '../../hooks/useAccount';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { renameVaultItem } from '../../services/vault/vaultChanges';

export function RenameDialog({
  item,
  onClose,
}: {
  item: VaultItem;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const form = useValidatedForm({ schema: vaultTitleSchema, defaultValues: { title: item.title } });
  const rename = useMutation({
    mutationFn: (title: string) => renameVaultItem(account, item, title),
    onSuccess: () => showToast(t('vault.rename.done')),
  });
  const submitForm = form.handleSubmit(({ title }) => rename.mutate(title, { onSuccess: onClose }));
  return (
    <ConfirmDialog
      title={t('vault.rename.title')}
      confirmLabel={t('vault.rename.confirm')}
      isBusy={rename.isPending}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('vault.nameLabel')}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      {rename.isError && <ErrorNotice error={rename.error} />}
    </ConfirmDialog>
  );
}
