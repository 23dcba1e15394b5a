import { MEGABYTE } from '@bluewren/contract/files';
import { sumItemBytes, type VaultItem } from '@bluewren/contract/vault';
import { downloadFile } from '../files/downloadFile';
import { deleteCachedFile } from '../files/fileCache';
import type { RemoteFile } from '../files/paths';
import type { FileServices, TransferOptions } from '../files/transfer';
import type { Account } from '../session/account';

/** Data is often prepaid, so anything beyond this is downloaded only when the customer asks. */
const AUTOMATIC_DOWNLOAD_BYTES = 5 * MEGABYTE;
const LISTED_FILES_KEY = 'vault:listedFiles';

/** The smallest items, up to a combined size of `AUTOMATIC_DOWNLOAD_BYTES`. */
export function selectAutomaticDownloads(items: VaultItem[]): VaultItem[] {
  const selectedItems: VaultItem[] = [];
  let totalBytes = 0;
  for (const item of [...items].sort((first, second) => first.sizeBytes - second.sizeBytes)) {
    totalBytes += item.sizeBytes;
    if (totalBytes > AUTOMATIC_DOWNLOAD_BYTES) {
      break;
    }
    selectedItems.push(item);
  }
  return selectedItems;
}

/** Downloads those of `items` that are not cached, one at a time. It stops at the first failure. */
export async function downloadVaultItems(
  services: FileServices,
  account: Account,
  items: VaultItem[],
  { signal, onProgress }: TransferOptions = {},
): Promise<void> {
  const totalBytes = sumItemBytes(items);
  let completedBytes = 0;
  for (const item of items) {
    await downloadFile(services, account, item, {
      signal,
      onProgress: (fraction) =>
        onProgress?.((completedBytes + fraction * item.sizeBytes) / totalBytes),
    });
    completedBytes += item.sizeBytes;
  }
}

/** Deletes the copies of items that were in `items` at the previous call but no longer are. */
export async function deleteUnlistedCopies(
  { device }: FileServices,
  account: Account,
  items: VaultItem[],
): Promise<void> {
  const previousFiles = account.store.readValue<RemoteFile[]>(LISTED_FILES_KEY) ?? [];
  const listedKeys = new Set(items.map(({ fileKey }) => fileKey));
  for (const file of previousFiles.filter(({ fileKey }) => !listedKeys.has(fileKey))) {
    await deleteCachedFile(device.files, account, file);
  }
  const listedFiles = items.map(({ fileKey, mime }) => ({ fileKey, mime }));
  account.store.writeValue(LISTED_FILES_KEY, listedFiles);
}
