import { MAX_PAGE_BYTES } from '@bluewren/contract/documentPages';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createFileClient } from '../../../test/support/fileClient';
import { createPdfBytes } from '../../../test/support/storedFileFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();
const files = createFileClient(backend.serverUrl, (await backend.registerFamily('empty')).token);

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 48/1 54/1' } };
const GPS_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 33,48S</x:xmpmeta>';
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

function createImage(width = 300, height = 200) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'white', noise } });
}

async function storeAndDownload(bytes: Buffer) {
  return (await files.getFile(await files.storeFile(bytes))).bytes;
}

test('takes the type from the bytes, not from the name or the declared type', async () => {
  const response = await files.postFile(createPdfBytes(), 'photo.jpg', 'image/jpeg');

  expect(response.body.mime).toBe('application/pdf');
});

test('accepts a file with an unusual name and no declared type', async () => {
  const response = await files.postFile(createPdfBytes(), 'Свидетельство 100% #1.pdf');

  expect(response.status).toBe(200);
});

test('accepts a PDF whose header follows blank lines', async () => {
  const response = await files.postFile(Buffer.concat([Buffer.from('\r\n\r\n'), createPdfBytes()]));

  expect(response.body.mime).toBe('application/pdf');
});

test.each([
  ['HEIC named .jpg', HEIC_HEADER, 'HEIC'],
  ['HTML', Buffer.from('<script>alert(1)</script>'), 'PDF, JPEG or PNG'],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'PDF, JPEG or PNG'],
  ['an empty file', Buffer.alloc(0), 'empty'],
  ['a single byte', Buffer.from([0xff]), 'PDF, JPEG or PNG'],
  ['a bare JPEG signature', Buffer.from([0xff, 0xd8, 0xff]), 'damaged'],
  ['a bare PNG signature', Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'), 'PDF, JPEG or PNG'],
  ['a truncated ZIP archive', Buffer.from('PK\x03\x04\0\0', 'latin1'), 'PDF, JPEG or PNG'],
])('refuses %s, naming the cause', async (_description, bytes, expectedCause) => {
  const response = await files.postFile(bytes, 'photo.jpg', 'image/jpeg');

  expect(response).toEqual({
    status: 422,
    body: { reason: expect.stringContaining(expectedCause) },
  });
});

test('refuses a photo that is cut off halfway', async () => {
  const photo = await createImage().jpeg().toBuffer();

  const response = await files.postFile(photo.subarray(0, photo.length / 2));

  expect(response.body.reason).toContain('damaged');
});

test('refuses a photo with too many pixels, stating the limit', async () => {
  const photo = await createImage().jpeg().toBuffer();
  const frameHeaderIndex = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(30_000, frameHeaderIndex + 5);
  photo.writeUInt16BE(30_000, frameHeaderIndex + 7);

  expect((await files.postFile(photo)).body.reason).toContain('52 megapixels');
});

test.each(['jpeg', 'png'] as const)('removes the EXIF location of a %s', async (format) => {
  const photo = await createImage().withExif(GPS_EXIF).toFormat(format).toBuffer();

  const storedPhoto = await storeAndDownload(photo);

  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect((await sharp(storedPhoto).metadata()).exif).toBeUndefined();
});

test.each(['jpeg', 'png'] as const)('removes the XMP location of a %s', async (format) => {
  const photo = await createImage().withXmp(GPS_XMP).toFormat(format).toBuffer();

  const storedPhoto = await storeAndDownload(photo);

  expect((await sharp(photo).metadata()).xmp).toBeDefined();
  expect((await sharp(storedPhoto).metadata()).xmp).toBeUndefined();
});

test('removes a location in data that follows the image', async () => {
  const photo = await createImage().jpeg().toBuffer();

  const storedPhoto = await storeAndDownload(
    Buffer.concat([photo, Buffer.from('-33.8150+151.0030/')]),
  );

  expect(storedPhoto.includes('151.0030')).toBe(false);
});

test('stores a sideways photo upright', async () => {
  const photo = await createImage(300, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height, orientation } = await sharp(await storeAndDownload(photo)).metadata();

  expect({ width, height, orientation }).toEqual({
    width: 200,
    height: 300,
    orientation: undefined,
  });
});

test('keeps a strongly compressed photo under 2 MB when it removes metadata', async () => {
  const photo = await createImage(3000, 2250).withExif(GPS_EXIF).jpeg({ quality: 60 }).toBuffer();

  expect((await storeAndDownload(photo)).length).toBeLessThan(MAX_PAGE_BYTES);
});

test('stores a photo without metadata byte for byte', async () => {
  const photo = await createImage().jpeg().toBuffer();

  expect((await storeAndDownload(photo)).equals(photo)).toBe(true);
});
