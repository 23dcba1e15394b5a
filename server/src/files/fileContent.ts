import { fileTypeFromBuffer } from 'file-type';
import { HttpError } from '../http/HttpError';
import type { FileContent } from './fileStore';
import { sanitizeImage } from './imageSanitizer';

const PDF_HEADER_SEARCH_BYTES = 1024;

/** PDF readers accept a header that follows a byte order mark or other leading bytes. */
export function hasPdfHeader(bytes: Buffer): boolean {
  return bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');
}

/** Determines the type of an upload from its bytes, and returns the content to store. */
export async function prepareFileContent(bytes: Buffer): Promise<FileContent> {
  if (bytes.length === 0) {
    throw new HttpError(422, 'This file is empty. Choose it again, or take a photo.');
  }
  const mime = (await fileTypeFromBuffer(bytes))?.mime;
  if (mime === 'image/jpeg' || mime === 'image/png') {
    return { mime, bytes: await sanitizeImage(bytes) };
  }
  if (mime === 'application/pdf' || (mime === undefined && hasPdfHeader(bytes))) {
    return { mime: 'application/pdf', bytes };
  }
  if (mime?.startsWith('image/hei')) {
    throw new HttpError(422, 'HEIC photos are not accepted. Save the photo as a JPEG first.');
  }
  throw new HttpError(422, 'This type of file is not accepted. Use a PDF, JPEG or PNG.');
}
