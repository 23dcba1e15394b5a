import { Image } from 'react-native-compressor';
import { toByteArray } from 'react-native-quick-base64';
import type { PhotoCompressor } from '../capture';

export const nativeCompressor: PhotoCompressor = {
  async compressPhoto(uri, { maxDimension, quality }) {
    const base64 = await Image.compress(uri, {
      compressionMethod: 'auto',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality,
      output: 'jpg',
      // With `uri`, the library returns the source when that is smaller, even if it is HEIC or rotated.
      returnableOutputType: 'base64',
    });
    // Android's base64 has line breaks, which the second argument removes.
    return toByteArray(base64, true);
  },
};
