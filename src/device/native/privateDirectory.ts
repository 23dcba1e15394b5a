import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

/** `AppDelegate.swift` and the Android manifest keep the documents directory out of backups. */
export function resolvePath(path: string): string {
  return `${fs.dirs.DocumentDir}/private/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export async function listEntries(absolutePath: string): Promise<string[]> {
  return (await fs.isDir(absolutePath)) ? fs.ls(absolutePath) : [];
}

/** blob-util's `mkdir` is recursive, but rejects when the directory exists. */
export async function ensureDirectory(absolutePath: string): Promise<void> {
  try {
    await fs.mkdir(absolutePath);
  } catch (error) {
    if (!(await fs.isDir(absolutePath))) {
      throw error;
    }
  }
}

/** blob-util's `unlink` is recursive, but on Android rejects when the path is missing. */
export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Creates the parent directories of `path`, deletes any file at it, and returns its absolute path. */
export async function prepareTarget(path: string): Promise<string> {
  const absolutePath = resolvePath(path);
  await ensureDirectory(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await deleteIfPresent(absolutePath);
  return absolutePath;
}
