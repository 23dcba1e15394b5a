import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { FileSystem } from '../file';
import { deleteIfPresent, prepareTarget, resolvePath, toFileUri } from './privateDirectory';

const { fs } = BlobUtil;

async function listEntries(absolutePath: string): Promise<string[]> {
  return (await fs.isDir(absolutePath)) ? fs.ls(absolutePath) : [];
}

function getTemporaryDirectories(): string[] {
  const { CacheDir, DocumentDir } = fs.dirs;
  return Platform.OS === 'ios' ? [CacheDir, `${DocumentDir}/../tmp`] : [CacheDir];
}

export const nativeFileSystem: FileSystem = {
  readBytes: async (path) => toByteArray(await fs.readFile(resolvePath(path), 'base64')),

  async writeBytes(path, bytes) {
    await fs.writeFile(await prepareTarget(path), fromByteArray(bytes), 'base64');
  },

  async writeText(path, text) {
    await fs.writeFile(await prepareTarget(path), text, 'utf8');
  },

  async moveFile(sourcePath, targetPath) {
    await fs.mv(resolvePath(sourcePath), await prepareTarget(targetPath));
  },

  async getFileSize(path) {
    const absolutePath = resolvePath(path);
    return (await fs.exists(absolutePath)) ? (await fs.stat(absolutePath)).size : null;
  },

  listDirectory: (path) => listEntries(resolvePath(path)),
  deletePath: (path) => deleteIfPresent(resolvePath(path)),
  getUri: async (path) => toFileUri(resolvePath(path)),

  async clearTemporaryFiles() {
    for (const directory of getTemporaryDirectories()) {
      const names = await listEntries(directory);
      // The system keeps entries of its own here, which the app has no permission to delete.
      await Promise.allSettled(names.map((name) => fs.unlink(`${directory}/${name}`)));
    }
  },
};
