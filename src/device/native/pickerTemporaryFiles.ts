import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

// The libraries name their copies with a UUID. iOS imports picked documents into `<bundle id>-Inbox`.
const TEMPORARY_NAME_PATTERN = /^(rn_image_picker_lib_temp_)?[\da-f-]{36}(\.\w+)?$|-Inbox$/i;

export async function deleteTemporaryFiles(): Promise<void> {
  const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
  const directories = Platform.OS === 'ios' ? [CacheDir, `${DocumentDir}/../tmp`] : [CacheDir];
  for (const directory of directories) {
    const names = await BlobUtil.fs.ls(directory);
    // At sign-out, the file system may be deleting the same entries.
    await Promise.allSettled(
      names
        .filter((name) => TEMPORARY_NAME_PATTERN.test(name))
        .map((name) => BlobUtil.fs.unlink(`${directory}/${name}`)),
    );
  }
}
