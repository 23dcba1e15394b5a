import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import { STAGING_DIRECTORY } from '../../services/files/paths';
import {
  deleteUnlistedCopies,
  downloadVaultItems,
  selectAutomaticDownloads,
} from '../../services/vault/offlineCopies';
import { vaultRecord } from '../../services/vault/vaultRecord';

/** Keeps the phone's copies in step with the vault, so that it opens offline. */
export function VaultEffects(): null {
  const services = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const items = useRecord(vaultRecord).data?.items;

  // Deletes the partial downloads that a killed process left.
  useEffect(() => {
    void services.device.files.deletePath(STAGING_DIRECTORY);
  }, [services]);

  useEffect(() => {
    if (items) {
      void deleteUnlistedCopies(services, account, items);
    }
  }, [services, account, items]);

  useEffect(() => {
    if (!items || !isOnline) {
      return undefined;
    }
    const controller = new AbortController();
    const options = { signal: controller.signal };
    // The Vault screen marks an item whose download failed, and offers to download it.
    void Promise.allSettled([
      downloadVaultItems(services, account, selectAutomaticDownloads(items), options),
    ]);
    return () => controller.abort();
  }, [services, account, items, isOnline]);

  return null;
}
