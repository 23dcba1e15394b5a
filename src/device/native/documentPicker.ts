import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { toByteArray } from 'react-native-quick-base64';
import type { PickedFile } from '../capture';

export async function pickPdf(): Promise<PickedFile[]> {
  try {
    const files = await pick({ type: types.pdf });
    return files.map(({ uri, name, size }) => ({ uri, name, sizeBytes: size }));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

export async function readPickedPdf({ uri }: PickedFile): Promise<Uint8Array> {
  // A fixed file name keeps characters such as `%` and `#` out of the URI.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('keepLocalCopy could not copy the picked file.');
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  return toByteArray(await BlobUtil.fs.readFile(path, 'base64'));
}
