import type { VaultItem } from '@bluewren/contract/vault';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/overlays/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { downloadFile } from '../../services/files/downloadFile';
import { shareLocalFile } from '../../services/files/sharing';
import { ActionRow } from './ActionRow';
import { DeleteDialog } from './DeleteDialog';
import { RenameDialog } from './RenameDialog';

interface ItemActionsProps {
  item: VaultItem;
  onOpen(): void;
  onClose(): void;
}

/** The sheet of actions for one item, replaced by the dialog of the chosen action. */
export function ItemActions({ item, onOpen, onClose }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const offlineReason = useIsOnline() ? undefined : t('common.needsConnection');
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const share = useMutation({
    async mutationFn({ signal }: AbortController) {
      const path = await downloadFile(services, account, item, { signal });
      await shareLocalFile(services.device, { ...item, path });
    },
  });

  // Closing the sheet stops the download, so that the share sheet cannot open unexpectedly later.
  const shareController = share.variables;
  useEffect(() => () => shareController?.abort(), [shareController]);

  if (dialog) {
    const Dialog = dialog === 'rename' ? RenameDialog : DeleteDialog;
    return <Dialog item={item} onClose={onClose} />;
  }
  return (
    <Sheet title={item.title} onClose={onClose}>
      {share.isError && <ErrorNotice error={share.error} />}
      <View>
        <ActionRow icon="eye" title={t('vault.open')} onPress={onOpen} />
        <ActionRow
          icon="share"
          title={t('files.share')}
          disabledReason={share.isPending ? t('files.opening') : undefined}
          onPress={() => share.mutate(new AbortController(), { onSuccess: onClose })}
        />
        <ActionRow
          icon="edit-2"
          title={t('vault.rename.action')}
          disabledReason={offlineReason}
          onPress={() => setDialog('rename')}
        />
        <ActionRow
          icon="trash-2"
          tone="danger"
          title={t('vault.delete.action')}
          disabledReason={offlineReason}
          onPress={() => setDialog('delete')}
        />
      </View>
    </Sheet>
  );
}
