import { randomUUID } from 'node:crypto';
import type { FileSystem } from '../../../src/device/file';

const PRIVATE_URI_PREFIX = 'file:///private/';

function getBytes(files: Map<string, Uint8Array>, key: string) {
  const bytes = files.get(key);
  if (!bytes) {
    throw new Error(`No file exists at "${key}".`);
  }
  return bytes;
}

export function createMemoryFileSystem() {
  const contents = new Map<string, Uint8Array>();
  const temporaryFiles = new Map<string, Uint8Array>();
  const listPaths = (prefix: string) =>
    [...contents.keys()].filter((path) => path.startsWith(prefix));
  const readUri = (uri: string) =>
    uri.startsWith(PRIVATE_URI_PREFIX)
      ? getBytes(contents, uri.slice(PRIVATE_URI_PREFIX.length))
      : getBytes(temporaryFiles, uri);

  const fileSystem: FileSystem = {
    readBytes: async (path) => getBytes(contents, path),
    writeBytes: async (path, bytes) => void contents.set(path, bytes),
    writeText: async (path, text) => void contents.set(path, Buffer.from(text)),
    async importFile(temporaryUri, path) {
      contents.set(path, readUri(temporaryUri));
      temporaryFiles.delete(temporaryUri);
    },
    async moveFile(sourcePath, targetPath) {
      contents.set(targetPath, getBytes(contents, sourcePath));
      contents.delete(sourcePath);
    },
    getFileSize: async (path) => contents.get(path)?.length ?? null,
    async listDirectory(directory) {
      const prefix = directory === '' ? '' : `${directory}/`;
      const names = listPaths(prefix).map((path) => path.slice(prefix.length).replace(/\/.*/, ''));
      return [...new Set(names)];
    },
    async deletePath(path) {
      [path, ...listPaths(`${path}/`)].forEach((filePath) => contents.delete(filePath));
    },
    getUri: async (path) => PRIVATE_URI_PREFIX + path,
    clearTemporaryFiles: async () => temporaryFiles.clear(),
  };

  return {
    ...fileSystem,
    /** The private directory's files, by path. */
    contents,
    /** The files that pickers and the compressor have left, by URI. */
    temporaryFiles,
    readUri,
    createTemporaryFile(bytes: Uint8Array) {
      const uri = `file:///tmp/${randomUUID()}`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
  };
}
