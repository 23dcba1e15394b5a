import { MAX_PAGE_BYTES } from '@bluewren/contract/documentPages';
import sharp, { type Sharp } from 'sharp';
import { HttpError } from '../http/HttpError';

const MAX_MEGAPIXELS = 52;
const JPEG_QUALITIES = [85, 70, 55, 40];
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

// Each image is read once, so libvips's operation cache would only retain memory.
sharp.cache(false);

function openImage(bytes: Buffer): Sharp {
  // The default, `warning`, refuses the slightly irregular JPEGs that some phone cameras write.
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

/** Detects data after the image, such as a motion photo's video, which has its own location tags. */
function hasTrailer(jpeg: Buffer): boolean {
  return jpeg.indexOf(JPEG_END_MARKER) !== jpeg.length - JPEG_END_MARKER.length;
}

/** Uses the highest quality that does not enlarge the file beyond the size limit of a page. */
async function encodeJpeg(original: Buffer): Promise<Buffer> {
  let encoded = original;
  for (const quality of JPEG_QUALITIES) {
    // Optimised Huffman tables would need the coefficients of the whole image in memory.
    encoded = await openImage(original).jpeg({ quality, optimiseCoding: false }).toBuffer();
    if (encoded.length <= Math.max(original.length, MAX_PAGE_BYTES)) {
      break;
    }
  }
  return encoded;
}

async function removeMetadata(bytes: Buffer): Promise<Buffer> {
  const { format, width, height, exif, xmp, iptc } = await openImage(bytes).metadata();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new HttpError(
      422,
      `This photo is over the limit of ${MAX_MEGAPIXELS} megapixels. Use a smaller photo.`,
    );
  }
  if (format === 'png') {
    return openImage(bytes).png({ adaptiveFiltering: true }).toBuffer();
  }
  if (exif || xmp || iptc || hasTrailer(bytes)) {
    return encodeJpeg(bytes);
  }
  // Decoding a thumbnail verifies the image data without a second lossy compression.
  await openImage(bytes).resize(64, 64, { fit: 'fill' }).raw().toBuffer();
  return bytes;
}

/** Returns the JPEG or PNG upright and without metadata. Throws a 422 when it cannot be decoded. */
export async function sanitizeImage(bytes: Buffer): Promise<Buffer> {
  try {
    return await removeMetadata(bytes);
  } catch (error) {
    throw error instanceof HttpError
      ? error
      : new HttpError(422, 'This photo is damaged and cannot be opened. Take it again.');
  }
}
