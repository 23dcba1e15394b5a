import { FILE_EXTENSIONS, type StoredFile } from '@bluewren/contract/files';

/** Pages that wait to be sent. They can outlive a sign-out, so the upload queue deletes them. */
export const UPLOADS_DIRECTORY = 'uploads';

/** A document that has not been saved to the vault yet. */
export const VAULT_DRAFT_DIRECTORY = 'vaultDraft';

/** Complete copies of the server's files. */
export const CACHE_DIRECTORY = 'cache';

/** Files that are needed only until the current operation ends. */
export const STAGING_DIRECTORY = 'staging';

export type RemoteFile = Pick<StoredFile, 'fileKey' | 'mime'>;

/** The path has an extension because iOS's image loader appends `.png` to a path without one. */
export function getCachePath({ fileKey, mime }: RemoteFile): string {
  return `${CACHE_DIRECTORY}/${fileKey}.${FILE_EXTENSIONS[mime]}`;
}
