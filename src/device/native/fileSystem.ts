import BlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { FileSystem } from '../file';
import {
  deleteIfPresent,
  listEntries,
  prepareTarget,
  resolvePath,
  toFileUri,
} from './privateDirectory';
import { deleteTemporaryEntries } from './temporaryDirectories';

const { fs } = BlobUtil;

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

  clearTemporaryFiles: () => deleteTemporaryEntries(() => true),
};
