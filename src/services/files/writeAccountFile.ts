import { DocumentError } from '@bluewren/contract/documentPages';
import type { FileSystem } from '../../device/file';
import { ApiError } from '../api/ApiError';
import type { Account } from '../session/account';

/** Saves a captured document. It leaves no file behind if `account` signs out meanwhile. */
export async function writeAccountFile(
  files: FileSystem,
  account: Account,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await files.writeBytes(path, bytes).catch(() => {
    throw new DocumentError('pages.notSaved');
  });
  // A sign-out may have wiped the directory before the write finished.
  if (account.closeSignal.aborted) {
    await files.deletePath(path);
    throw new ApiError('aborted');
  }
}
