import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { listEntries } from './privateDirectory';

/** Deletes the entries of the system's cache and temporary directories that `shouldDelete` accepts. */
export async function deleteTemporaryEntries(
  shouldDelete: (name: string) => boolean,
): Promise<void> {
  const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
  const directories = Platform.OS === 'ios' ? [CacheDir, `${DocumentDir}/../tmp`] : [CacheDir];
  for (const directory of directories) {
    const names = (await listEntries(directory)).filter(shouldDelete);
    // The app cannot delete the system's own entries, and a concurrent call may delete one first.
    await Promise.allSettled(names.map((name) => BlobUtil.fs.unlink(`${directory}/${name}`)));
  }
}
