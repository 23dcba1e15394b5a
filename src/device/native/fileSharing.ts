import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileSharing } from '../file';
import { deleteIfPresent, ensureDirectory, resolvePath, toFileUri } from './privateDirectory';

export const nativeFileSharing: FileSharing = {
  async shareFile({ path, fileName, mime }) {
    // react-native-share's Android file provider serves only the cache directory. The copy stays
    // until the next share, because the receiving app may read it after the sheet has closed.
    const shareDirectory = `${BlobUtil.fs.dirs.CacheDir}/share`;
    const copyPath = `${shareDirectory}/${fileName}`;
    await deleteIfPresent(shareDirectory);
    await ensureDirectory(shareDirectory);
    await BlobUtil.fs.cp(resolvePath(path), copyPath);
    await Share.open({ url: toFileUri(copyPath), type: mime, failOnCancel: false });
  },
};
