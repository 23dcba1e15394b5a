import { vaultTitleSchema } from '@bluewren/contract/vault';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/fields/FormTextField';
import { ConnectedButton } from '../../components/form/ConnectedButton';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useToast } from '../../components/overlays/ToastProvider';
import { Page } from '../../components/page/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { createNavigationAction, destinations } from '../../navigation/destinations';
import type { VaultDraft } from '../../services/vault/VaultDraft';
import { DraftPreview } from './DraftPreview';

interface DraftPageProps {
  draft: VaultDraft;
  onReplace(): void;
}

/** Names a captured document and saves it to the vault. */
export function DraftPage({ draft, onReplace }: DraftPageProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const navigation = useNavigation();
  const showToast = useToast();
  const photoTitle = t('vault.add.photoTitle', { date: formatDate(useToday()) });
  const form = useValidatedForm({
    schema: vaultTitleSchema,
    defaultValues: { title: draft.fields.title ?? photoTitle },
  });
  const [progress, setProgress] = useState(0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const save = useMutation({
    mutationFn: (title: string) => draft.saveItem(title, setProgress),
    onSuccess: () => showToast(t('vault.saved')),
  });

  usePreventRemove(!save.isSuccess, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (save.isSuccess) {
      navigation.dispatch(createNavigationAction(destinations.vault));
    }
  }, [navigation, save.isSuccess]);

  const footer = (
    <>
      {save.isPending && <ProgressBar fraction={progress} label={t('vault.add.saving')} />}
      <ConnectedButton
        label={t(save.isError ? 'common.tryAgain' : 'vault.save')}
        isBusy={save.isPending}
        onPress={form.handleSubmit(({ title }) => save.mutate(title))}
      />
    </>
  );
  return (
    <Page title={t('vault.add.title')} footer={footer}>
      {save.isError && <ErrorNotice error={save.error} />}
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          label={t('vault.nameLabel')}
          hint={t('vault.add.nameHint')}
          selectTextOnFocus
          autoComplete="off"
          enterKeyHint="done"
        />
      </Card>
      <DraftPreview draft={draft} />
      <Button
        variant="text"
        icon="rotate-ccw"
        label={t('vault.add.replace')}
        isDisabled={save.isPending}
        onPress={() => {
          void draft.discardDraft();
          onReplace();
        }}
      />
      {blockedAction && (
        <ConfirmDialog
          title={t('vault.add.leave.title')}
          message={t('vault.add.leave.message')}
          confirmLabel={t('vault.add.leave.confirm')}
          tone="danger"
          onConfirm={() => {
            void draft.discardDraft();
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Page>
  );
}
