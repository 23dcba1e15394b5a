import { FILE_EXTENSIONS, type FileMime } from '@bluewren/contract/files';
import type { Device } from '../../device/device';
import { STAGING_DIRECTORY } from './paths';

interface TextFile {
  fileName: string;
  mime: string;
  text: string;
}

interface TitledFile {
  path: string;
  title: string;
  mime: FileMime;
}

const RESERVED_CHARACTERS = /[\s/\\:*?"<>|]+/g;
const KNOWN_EXTENSION = /\.(pdf|jpe?g|png|heic)$/i;
// File systems allow 255 bytes in a name, and a code point takes up to 4.
const MAX_NAME_CODE_POINTS = 60;

function createFileName(title: string, mime: FileMime): string {
  const name = title
    .replace(KNOWN_EXTENSION, '')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/^[. ]+/, '');
  const shortName = [...name].slice(0, MAX_NAME_CODE_POINTS).join('').trim();
  return `${shortName || 'document'}.${FILE_EXTENSIONS[mime]}`;
}

/** Opens the share sheet with a local file, named after its `title`. */
export function shareLocalFile(device: Device, { path, title, mime }: TitledFile): Promise<void> {
  return device.sharing.shareFile({ path, mime, fileName: createFileName(title, mime) });
}

/** Opens the share sheet with `text` as a UTF-8 file. */
export async function shareTextFile(device: Device, { text, ...file }: TextFile): Promise<void> {
  const path = `${STAGING_DIRECTORY}/${device.crypto.createUuid()}`;
  try {
    await device.files.writeText(path, text);
    await device.sharing.shareFile({ ...file, path });
  } finally {
    await device.files.deletePath(path);
  }
}
