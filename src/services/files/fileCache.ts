import type { FileSystem } from '../../device/file';
import { ApiError } from '../api/ApiError';
import type { Account } from '../session/account';
import { CACHE_DIRECTORY, getCachePath, type RemoteFile } from './paths';

export const CACHED_FILES_QUERY_KEY = ['cachedFileKeys'];

export async function listCachedFileKeys(files: FileSystem): Promise<Set<string>> {
  const fileNames = await files.listDirectory(CACHE_DIRECTORY);
  return new Set(fileNames.map((fileName) => fileName.replace(/\.\w+$/, '')));
}

/** Moves the complete file at `sourcePath` into the cache as the copy of `file`. */
export async function addCachedFile(
  files: FileSystem,
  account: Account,
  file: RemoteFile,
  sourcePath: string,
): Promise<void> {
  await files.moveFile(sourcePath, getCachePath(file));
  // A sign-out may have wiped the cache directory before the move finished.
  if (account.closeSignal.aborted) {
    await files.deletePath(getCachePath(file));
    throw new ApiError('aborted');
  }
  await account.queryClient.invalidateQueries({ queryKey: CACHED_FILES_QUERY_KEY });
}

export async function deleteCachedFile(
  files: FileSystem,
  account: Account,
  file: RemoteFile,
): Promise<void> {
  await files.deletePath(getCachePath(file));
  await account.queryClient.invalidateQueries({ queryKey: CACHED_FILES_QUERY_KEY });
}
