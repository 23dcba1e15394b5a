import { randomBytes } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

interface PdfOptions {
  pageCount?: number;
  /** Incompressible bytes that are added to the file. */
  paddingBytes?: number;
  ownerPassword?: string;
  userPassword?: string;
}

const BASE_PHOTO_WIDTH = 600;

export async function createPdf({
  pageCount = 1,
  paddingBytes = 0,
  ...passwords
}: PdfOptions = {}) {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    document.addPage().drawText(`Statement, page ${pageNumber}`, { x: 60, y: 760 });
  }
  document.context.register(document.context.stream(new Uint8Array(randomBytes(paddingBytes))));
  if (passwords.ownerPassword ?? passwords.userPassword) {
    document.encrypt(passwords);
  }
  return Buffer.from(await document.save({ useObjectStreams: true }));
}

/** A photo of a printed page. Its width is unique to `pageNumber`. */
export function createPagePhoto(pageNumber = 1) {
  const textLines = Array.from(
    { length: 13 },
    (_, index) =>
      `<rect x="90" y="${220 + index * 38}" width="${420 - (index % 4) * 55}" height="12" fill="#9aa0a8"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${BASE_PHOTO_WIDTH + pageNumber}" height="800">
    <rect width="100%" height="100%" fill="#8b7355"/>
    <rect x="40" y="40" width="520" height="720" fill="#fbfaf6"/>
    <rect x="90" y="100" width="${40 * pageNumber}" height="60" fill="#33507a"/>
    ${textLines.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Random pixels, which are the worst case for JPEG compression. */
export function createNoisePhoto(width: number, height: number) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
}
