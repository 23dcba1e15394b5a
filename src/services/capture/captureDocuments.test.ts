import { MAX_PAGE_BYTES } from '@bluewren/contract/documentPages';
import sharp from 'sharp';
import { beforeEach, expect, test, vi } from 'vitest';
import {
  createCaptureCapabilities,
  type TestSelection,
} from '../../../test/support/device/captureCapabilities';
import {
  createNoisePhoto,
  createPagePhoto,
  createPdf,
} from '../../../test/support/documentFixtures';
import { captureDocuments, type CapturedDocument, type CaptureSource } from './captureDocuments';

let device: ReturnType<typeof createCaptureCapabilities>;
let documents: CapturedDocument[];

beforeEach(() => {
  device = createCaptureCapabilities();
  documents = [];
});

async function captureSelection(source: CaptureSource, ...files: TestSelection[]) {
  device.pickers.setSelection(...files);
  await captureDocuments(device, source, {
    photoLimit: 2,
    onCapture: async (document) => void documents.push(document),
  });
  return documents[0] as CapturedDocument;
}

async function readCapturedMetadata(photo: Uint8Array) {
  const { bytes } = await captureSelection('gallery', { bytes: photo, name: 'photo.jpg' });
  return sharp(bytes).metadata();
}

test('turns a sideways photo upright and removes its orientation tag', async () => {
  const sidewaysPhoto = await sharp(await createPagePhoto())
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const { width, height, orientation } = await readCapturedMetadata(sidewaysPhoto);

  expect({ width, height, orientation }).toEqual({ width: 601, height: 800 });
});

test('removes the GPS tags that the compressor copies', async () => {
  const taggedPhoto = await sharp(await createPagePhoto())
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 48/1 54/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">33,48.9S</x:xmpmeta>')
    .toBuffer();

  const { exif, xmp } = await readCapturedMetadata(taggedPhoto);

  expect([exif, xmp]).toEqual([undefined, undefined]);
});

test('converts a HEIF photo that is named .jpg to a JPEG', async () => {
  const heifPhoto = await sharp(await createPagePhoto())
    .heif({ compression: 'av1', effort: 0 })
    .toBuffer();

  expect((await readCapturedMetadata(heifPhoto)).format).toBe('jpeg');
});

test('compresses further until the photo is under 2 MB', async () => {
  const { size, width } = await readCapturedMetadata(await createNoisePhoto(2200, 2200));

  expect(size).toBeLessThan(MAX_PAGE_BYTES);
  expect(width).toBe(1800);
});

test('refuses compressor output that is not a JPEG', async () => {
  const png = await sharp(await createPagePhoto())
    .png()
    .toBuffer();
  device.compressor.compressPhoto = async () => png;

  await expect(readCapturedMetadata(png)).rejects.toMatchObject({ key: 'capture.photoUnreadable' });
});

test('keeps the other photos when one cannot be decoded', async () => {
  const files = [{ bytes: Buffer.from('not a photo') }, { bytes: await createPagePhoto() }];

  await expect(captureSelection('gallery', ...files)).rejects.toMatchObject({
    key: 'capture.photoUnreadable',
  });
  expect(documents).toHaveLength(1);
});

test('reports photos that were selected beyond the limit', async () => {
  const photo = { bytes: await createPagePhoto() };

  await expect(captureSelection('gallery', photo, photo, photo)).rejects.toMatchObject({
    key: 'capture.tooManyPhotos',
  });
  expect(documents).toHaveLength(2);
});

test('deletes the temporary copy of a captured photo', async () => {
  await captureSelection('camera', { bytes: await createPagePhoto() });

  expect(device.pickers.temporaryFiles.size).toBe(0);
});

test.each(['Свидетельство 100% #1.pdf', 'scan-without-extension'])(
  'keeps the name and bytes of the PDF %s',
  async (name) => {
    const bytes = await createPdf();

    expect(await captureSelection('pdf', { bytes, name })).toEqual({
      bytes,
      name,
      mime: 'application/pdf',
    });
  },
);

test('refuses a file that is only named .pdf', async () => {
  const file = { bytes: Buffer.from('<html>Sign in</html>'), name: 'statement.pdf' };

  await expect(captureSelection('pdf', file)).rejects.toMatchObject({ key: 'capture.notPdf' });
});

test('refuses a PDF over 20 MB without reading it', async () => {
  const readPickedPdf = vi.spyOn(device.pickers, 'readPickedPdf');
  const bytes = new Uint8Array(20 * 1024 * 1024 + 1);

  await expect(captureSelection('pdf', { bytes })).rejects.toMatchObject({
    key: 'capture.pdfTooLarge',
    params: { limit: 20 },
  });
  expect(readPickedPdf).not.toHaveBeenCalled();
});
