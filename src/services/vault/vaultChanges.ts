import type { Letter } from '@bluewren/contract/letters';
import type { NewVaultItem, VaultItem } from '@bluewren/contract/vault';
import type { Device } from '../../device/device';
import { hasErrorKind } from '../api/ApiError';
import { addCachedFile, deleteCachedFile } from '../files/fileCache';
import { getCachePath, STAGING_DIRECTORY } from '../files/paths';
import { getLetterFile } from '../letters/lettersRecord';
import type { Account } from '../session/account';
import { updateVaultItems } from './vaultRecord';

/**
 * Adds an item on the server. A file at `localPath` has the item's content and is moved into the
 * cache, so that the item needs no download.
 */
export async function addVaultItem(
  { files }: Device,
  account: Account,
  newItem: NewVaultItem,
  localPath: string,
): Promise<VaultItem> {
  const { body: item } = await account.api.sendRequest<VaultItem>({
    method: 'POST',
    path: '/vault',
    body: newItem,
  });
  if ((await files.getFileSize(localPath)) !== null) {
    await addCachedFile(files, account, item, localPath);
  }
  await updateVaultItems(account, (items) => [item, ...items.filter(({ id }) => id !== item.id)]);
  return item;
}

export async function saveLetterToVault(
  device: Device,
  account: Account,
  letter: Letter,
): Promise<VaultItem> {
  const { files, crypto } = device;
  const letterPath = getCachePath(getLetterFile(letter));
  const copyPath = `${STAGING_DIRECTORY}/${crypto.createUuid()}`;
  try {
    if ((await files.getFileSize(letterPath)) !== null) {
      await files.writeBytes(copyPath, await files.readBytes(letterPath));
    }
    return await addVaultItem(device, account, { letterId: letter.id }, copyPath);
  } finally {
    await files.deletePath(copyPath);
  }
}

export async function renameVaultItem(
  account: Account,
  { id }: VaultItem,
  title: string,
): Promise<void> {
  const { body: renamedItem } = await account.api.sendRequest<VaultItem>({
    method: 'PATCH',
    path: `/vault/${id}`,
    body: { title },
  });
  await updateVaultItems(account, (items) =>
    items.map((item) => (item.id === id ? renamedItem : item)),
  );
}

export async function deleteVaultItem(
  { files }: Device,
  account: Account,
  item: VaultItem,
): Promise<void> {
  try {
    await account.api.sendRequest({ method: 'DELETE', path: `/vault/${item.id}` });
  } catch (error) {
    // Another phone, or an earlier request whose response was lost, has already deleted it.
    if (!hasErrorKind(error, 'notFound')) {
      throw error;
    }
  }
  await deleteCachedFile(files, account, item);
  await updateVaultItems(account, (items) => items.filter(({ id }) => id !== item.id));
}
