import {
  DocumentError,
  isJpeg,
  MAX_PAGE_BYTES,
  MAX_PAGE_MEGABYTES,
} from '@bluewren/contract/documentPages';
import type { CompressionOptions, PhotoCompressor, PickedFile } from '../../device/capture';
import { removeJpegMetadata } from './jpegMetadata';

// An A4 page that fills the frame has about 190 dpi at the first step and 120 dpi at the last.
const COMPRESSION_STEPS: CompressionOptions[] = [
  { maxDimension: 2200, quality: 0.7 },
  { maxDimension: 1800, quality: 0.6 },
  { maxDimension: 1400, quality: 0.5 },
];

/** Converts `photo` to an upright JPEG under `MAX_PAGE_BYTES`, without metadata. */
export async function preparePhoto(
  compressor: PhotoCompressor,
  photo: PickedFile,
): Promise<Uint8Array> {
  if (photo.sizeBytes === 0) {
    throw new DocumentError('capture.photoUnreadable');
  }
  for (const options of COMPRESSION_STEPS) {
    const output = await compressor.compressPhoto(photo.uri, options).catch(() => null);
    if (!output || !isJpeg(output)) {
      throw new DocumentError('capture.photoUnreadable');
    }
    const jpeg = removeJpegMetadata(output);
    if (jpeg.length < MAX_PAGE_BYTES) {
      return jpeg;
    }
  }
  throw new DocumentError('pages.photoTooLarge', { limit: MAX_PAGE_MEGABYTES });
}
