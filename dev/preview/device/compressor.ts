import type { PhotoCompressor } from '../../../src/device/capture';

const HEIC_FILE_TYPE_PATTERN = /^ftyp(hei[cx]|mif1)$/;

/** Chromium has no HEIC decoder, so that format is decoded by libheif. */
async function decodePhoto(blob: Blob): Promise<ImageBitmap> {
  if (!HEIC_FILE_TYPE_PATTERN.test(await blob.slice(4, 12).text())) {
    return createImageBitmap(blob);
  }
  const { heicTo } = await import('heic-to');
  return heicTo({ blob, type: 'bitmap' });
}

export const canvasCompressor: PhotoCompressor = {
  async compressPhoto(uri, { maxDimension, quality }) {
    const bitmap = await decodePhoto(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale),
    );
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};
