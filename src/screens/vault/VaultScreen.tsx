import type { VaultItem } from '@bluewren/contract/vault';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectedButton } from '../../components/form/ConnectedButton';
import { Notice } from '../../components/Notice';
import { ListPage } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useCachedFileKeys } from '../../hooks/useCachedFileKeys';
import { useRecord } from '../../hooks/useRecord';
import { useValueOnFocus } from '../../hooks/useValueOnFocus';
import type { ScreenProps } from '../../navigation/types';
import { hasVaultDraft } from '../../services/vault/VaultDraft';
import { vaultRecord } from '../../services/vault/vaultRecord';
import { ItemActions } from './ItemActions';
import { StorageCard } from './StorageCard';
import { VaultItemRow } from './VaultItemRow';

export function VaultScreen({ navigation }: ScreenProps<'Vault'>): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(vaultRecord);
  const cachedFileKeys = useCachedFileKeys();
  const hasDraft = useValueOnFocus(hasVaultDraft);
  const [selectedItem, setSelectedItem] = useState<VaultItem | null>(null);
  const items = record.data?.items ?? [];
  const needsDownload = ({ fileKey }: VaultItem): boolean => cachedFileKeys?.has(fileKey) === false;

  function openItem({ title, fileKey, mime }: VaultItem): void {
    setSelectedItem(null);
    navigation.navigate('FileViewer', { title, files: [{ fileKey, mime }] });
  }

  return (
    <>
      <ListPage
        title={t('features.vault')}
        subtitle={t('vault.subtitle')}
        record={record}
        toolbar={
          <>
            {hasDraft && <Notice tone="warning" message={t('vault.unsavedDraft')} />}
            {items.length > 0 && (
              <StorageCard items={items} remoteItems={items.filter(needsDownload)} />
            )}
          </>
        }
        items={items}
        initialRowCount={6}
        getItemKey={(item) => item.id}
        renderItem={(item) => (
          <VaultItemRow
            item={item}
            needsDownload={needsDownload(item)}
            onOpen={() => openItem(item)}
            onShowActions={() => setSelectedItem(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon="lock"
            title={t('vault.empty.title')}
            message={t('vault.empty.message')}
          />
        }
        footer={
          <ConnectedButton
            icon={hasDraft ? 'edit-2' : 'plus'}
            label={hasDraft ? t('vault.continueDraft') : t('vault.add.title')}
            onPress={() => navigation.navigate('VaultAdd')}
          />
        }
      />
      {selectedItem && (
        <ItemActions
          item={selectedItem}
          onOpen={() => openItem(selectedItem)}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </>
  );
}
