import { DocumentError, isPdf } from '@bluewren/contract/documentPages';
import { MAX_FILE_BYTES, MEGABYTE } from '@bluewren/contract/files';
import type { CaptureCapabilities, PickedFile, Pickers } from '../../device/capture';
import { preparePhoto } from './preparePhoto';

export type CaptureSource = 'camera' | 'gallery' | 'pdf';

export interface CapturedDocument {
  bytes: Uint8Array;
  mime: 'image/jpeg' | 'application/pdf';
  /** The file name of a PDF, exactly as the picker reported it. Photos have none. */
  name: string | null;
}

export interface CaptureOptions {
  /** The most photos that may be selected from the gallery. */
  photoLimit: number;
  /** Called for each document in turn. The next one is prepared once it resolves. */
  onCapture(document: CapturedDocument): Promise<void>;
}

async function pickFiles(
  pickers: Pickers,
  source: CaptureSource,
  photoLimit: number,
): Promise<PickedFile[]> {
  if (source !== 'camera') {
    return source === 'pdf' ? pickers.pickPdf() : pickers.pickPhotos(photoLimit);
  }
  const result = await pickers.takePhoto();
  if (Array.isArray(result)) {
    return result;
  }
  throw new DocumentError(
    result === 'denied' ? 'capture.cameraDenied' : 'capture.cameraUnavailable',
  );
}

function assertPdfSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new DocumentError('capture.pdfTooLarge', { limit: MAX_FILE_BYTES / MEGABYTE });
  }
}

async function readPdf(pickers: Pickers, file: PickedFile): Promise<CapturedDocument> {
  assertPdfSize(file.sizeBytes ?? 0);
  const bytes = await pickers.readPickedPdf(file).catch(() => {
    throw new DocumentError('capture.pdfUnavailable');
  });
  assertPdfSize(bytes.length);
  if (!isPdf(bytes)) {
    throw new DocumentError('capture.notPdf');
  }
  return { bytes, mime: 'application/pdf', name: file.name };
}

/**
 * Opens the picker of `source` and passes each selected document to `onCapture`. A failed document
 * does not stop the others: the first failure is thrown once all have been processed.
 */
export async function captureDocuments(
  { pickers, compressor }: CaptureCapabilities,
  source: CaptureSource,
  { photoLimit, onCapture }: CaptureOptions,
): Promise<void> {
  const files = await pickFiles(pickers, source, photoLimit);
  const errors: unknown[] = [];
  for (const file of files.slice(0, photoLimit)) {
    try {
      await onCapture(
        source === 'pdf'
          ? await readPdf(pickers, file)
          : { bytes: await preparePhoto(compressor, file), mime: 'image/jpeg', name: null },
      );
    } catch (error) {
      errors.push(error);
    }
  }
  await pickers.deleteTemporaryFiles();
  if (errors.length > 0) {
    throw errors[0];
  }
  // Pickers before Android 13 ignore the selection limit.
  if (files.length > photoLimit) {
    throw new DocumentError('capture.tooManyPhotos', { limit: photoLimit });
  }
}
