import { deleteTemporaryEntries } from './temporaryDirectories';

// The libraries name their copies with a UUID. iOS imports picked documents into `<bundle id>-Inbox`.
const TEMPORARY_NAME_PATTERN = /^(rn_image_picker_lib_temp_)?[\da-f-]{36}(\.\w+)?$|-Inbox$/i;

export function deleteTemporaryFiles(): Promise<void> {
  return deleteTemporaryEntries((name) => TEMPORARY_NAME_PATTERN.test(name));
}
