import { buffer } from 'node:stream/consumers';
import PdfKitDocument from 'pdfkit';
import { expect, test } from 'vitest';
import { createNoisePhoto, createPagePhoto, createPdf } from '../../test/support/documentFixtures';
import { inspectDocument } from './documentInspection';
import { MAX_PAGE_BYTES } from './documentPages';

const ciphers = [
  ['40-bit RC4', '1.3'],
  ['128-bit RC4', '1.4'],
  ['128-bit AES', '1.6'],
  ['256-bit AES', '1.7ext3'],
] as const;

/** Encrypts with another library than the one that `inspectDocument` reads with. */
function createEncryptedPdf(options: PDFKit.PDFDocumentOptions) {
  const document = new PdfKitDocument({ ownerPassword: 'owner', ...options });
  document.addPage().end();
  return buffer(document);
}

test('counts a photo as 1 page', async () => {
  expect(await inspectDocument(await createPagePhoto(), 0)).toBe(1);
});

test('counts a 4-page PDF as 4 pages', async () => {
  expect(await inspectDocument(await createPdf({ pageCount: 4 }), 6)).toBe(4);
});

test('refuses a PDF that takes the total over 10 pages', async () => {
  await expect(inspectDocument(await createPdf({ pageCount: 4 }), 7)).rejects.toMatchObject({
    key: 'pages.tooMany',
    params: { pageCount: 11, limit: 10 },
  });
});

test('refuses a PDF that averages over 2 MB a page', async () => {
  const pdf = await createPdf({ paddingBytes: MAX_PAGE_BYTES });

  await expect(inspectDocument(pdf, 0)).rejects.toMatchObject({ key: 'pages.pdfPagesTooLarge' });
});

test('accepts a PDF over 2 MB that averages less a page', async () => {
  const pdf = await createPdf({ pageCount: 2, paddingBytes: MAX_PAGE_BYTES });

  expect(await inspectDocument(pdf, 0)).toBe(2);
});

test('refuses a photo over 2 MB', async () => {
  const photo = await createNoisePhoto(1600, 1600);

  await expect(inspectDocument(photo, 0)).rejects.toMatchObject({ key: 'pages.photoTooLarge' });
});

test.each(ciphers)('refuses a PDF that needs a password (%s)', async (_cipher, pdfVersion) => {
  const pdf = await createEncryptedPdf({ pdfVersion, userPassword: 'user' });

  await expect(inspectDocument(pdf, 0)).rejects.toMatchObject({ key: 'pages.pdfPassword' });
});

test.each(ciphers)('accepts an edit-protected PDF (%s)', async (_cipher, pdfVersion) => {
  expect(await inspectDocument(await createEncryptedPdf({ pdfVersion }), 0)).toBe(2);
});

test('counts the pages of an edit-protected PDF with encrypted object streams', async () => {
  const pdf = await createPdf({ pageCount: 3, ownerPassword: 'owner' });

  expect(await inspectDocument(pdf, 0)).toBe(3);
});

test('refuses a truncated PDF', async () => {
  const pdf = (await createPdf()).subarray(0, 200);

  await expect(inspectDocument(pdf, 0)).rejects.toMatchObject({ key: 'pages.pdfDamaged' });
});

test('refuses a PDF whose page tree contains itself', async () => {
  const pdf = Buffer.from(
    `%PDF-1.4
    1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
    2 0 obj <</Type /Pages /Count 1 /Kids [2 0 R]>> endobj
    trailer <</Root 1 0 R>>`,
  );

  await expect(inspectDocument(pdf, 0)).rejects.toMatchObject({ key: 'pages.pdfDamaged' });
});
