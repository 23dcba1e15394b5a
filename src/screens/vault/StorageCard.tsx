import { MAX_VAULT_BYTES, sumItemBytes, type VaultItem } from '@bluewren/contract/vault';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { formatFileSize } from '../../i18n/formatFileSize';
import { hasErrorKind } from '../../services/api/ApiError';
import { downloadVaultItems } from '../../services/vault/offlineCopies';

interface StorageCardProps {
  items: VaultItem[];
  /** The items that have no copy on the phone. */
  remoteItems: VaultItem[];
}

/** The space in use, and an offer to download what would not open offline. */
export function StorageCard({ items, remoteItems }: StorageCardProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const download = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      downloadVaultItems(services, account, remoteItems, { signal, onProgress: setProgress }),
    onSettled: () => setProgress(0),
  });
  const usedBytes = sumItemBytes(items);

  if (download.isPending) {
    return (
      <Card>
        <AppText variant="label" color="mutedText">
          {t('vault.downloading')}
        </AppText>
        <ProgressBar fraction={progress} label={t('vault.downloading')} />
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={() => download.variables.abort()}
        />
      </Card>
    );
  }
  return (
    <Card>
      <DetailRow
        label={t('vault.spaceUsed')}
        value={t('vault.usage', {
          used: formatFileSize(t, usedBytes),
          limit: formatFileSize(t, MAX_VAULT_BYTES),
        })}
      />
      <ProgressBar fraction={usedBytes / MAX_VAULT_BYTES} label={t('vault.spaceUsed')} />
      {remoteItems.length > 0 && (
        <>
          {download.isError && !hasErrorKind(download.error, 'aborted') && (
            <ErrorNotice error={download.error} />
          )}
          <Button
            variant="outlined"
            icon="download"
            label={t('vault.downloadAll', { size: formatFileSize(t, sumItemBytes(remoteItems)) })}
            isDisabled={!isOnline}
            onPress={() => download.mutate(new AbortController())}
          />
        </>
      )}
    </Card>
  );
}
