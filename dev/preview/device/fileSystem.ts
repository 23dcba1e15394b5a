import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { FileSystem } from '../../../src/device/file';

const fileStore = createStore('bluewren-files', 'files');

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, fileStore);
  if (!blob) {
    throw new Error(`No file exists at path "${path}".`);
  }
  return blob;
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return set(path, blob, fileStore);
}

/** Returns the paths of all files below `directory`, relative to it. */
export async function listDescendants(directory: string): Promise<string[]> {
  const prefix = directory === '' ? '' : `${directory}/`;
  const paths = await keys<string>(fileStore);
  return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
}

/** Keeps files in IndexedDB, keyed by path, so that they survive a reload. */
export const browserFileSystem: FileSystem = {
  readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  async moveFile(sourcePath, targetPath) {
    await browserFileSystem.writeBytes(targetPath, await browserFileSystem.readBytes(sourcePath));
    await del(sourcePath, fileStore);
  },
  getFileSize: async (path) => (await get<Blob>(path, fileStore))?.size ?? null,
  async listDirectory(path) {
    const descendants = await listDescendants(path);
    return [...new Set(descendants.map((descendant) => descendant.replace(/\/.*/, '')))];
  },
  async deletePath(path) {
    const descendants = await listDescendants(path);
    await delMany([path, ...descendants.map((descendant) => `${path}/${descendant}`)], fileStore);
  },
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
  // A browser's temporary files are object URLs, which the pickers revoke.
  clearTemporaryFiles: async () => undefined,
};
