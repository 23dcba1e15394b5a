import type { FileSystem } from '../../../src/device/file';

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

  const fileSystem: FileSystem = {
    readBytes: async (path) => getBytes(contents, path),
    writeBytes: async (path, bytes) => void contents.set(path, bytes),
    writeText: async (path, text) => void contents.set(path, Buffer.from(text)),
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
    getUri: async (path) => `file:///private/${path}`,
    clearTemporaryFiles: async () => temporaryFiles.clear(),
  };

  return {
    ...fileSystem,
    /** The private directory's files, by path. */
    contents,
    /** The files that pickers and the compressor have left, by URI. */
    temporaryFiles,
  };
}
