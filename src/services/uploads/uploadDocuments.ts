import { DocumentError } from '@bluewren/contract/documentPages';
import { sumPageCounts, type DocumentReference } from '@bluewren/contract/documents';
import type { FileServices } from '../files/transfer';
import { uploadFile } from '../files/uploadFile';
import type { Account } from '../session/account';
import { sumSizeBytes, type LocalDocument } from './localDocuments';

export interface UploadProgress {
  /** The page that is being sent, from 1. */
  pageNumber: number;
  pageCount: number;
  /** The share of all bytes that has been sent, from 0 to 1. */
  fraction: number;
}

export interface UploadOptions {
  /** Returns the key of a document that an earlier call has already sent. */
  findFileKey(path: string): string | undefined;
  saveFileKey(path: string, fileKey: string): void;
  onProgress(progress: UploadProgress): void;
  signal?: AbortSignal;
}

/** Sends each document that has no file key yet, in order, and returns references to them all. */
export async function uploadDocuments(
  services: FileServices,
  account: Account,
  documents: LocalDocument[],
  { findFileKey, saveFileKey, onProgress, signal }: UploadOptions,
): Promise<DocumentReference[]> {
  const references: DocumentReference[] = [];
  for (const [index, { path, title, pageCount, sizeBytes }] of documents.entries()) {
    const precedingDocuments = documents.slice(0, index);
    const firstPageNumber = sumPageCounts(precedingDocuments) + 1;
    const reportProgress = (fraction: number): void =>
      onProgress({
        pageNumber: firstPageNumber + Math.min(Math.floor(fraction * pageCount), pageCount - 1),
        pageCount: sumPageCounts(documents),
        fraction:
          (sumSizeBytes(precedingDocuments) + fraction * sizeBytes) / sumSizeBytes(documents),
      });

    let fileKey = findFileKey(path);
    if (fileKey === undefined) {
      if ((await services.device.files.getFileSize(path)) !== sizeBytes) {
        throw new DocumentError('pages.missing', { pageNumber: firstPageNumber });
      }
      reportProgress(0);
      const options = { onProgress: reportProgress, signal };
      fileKey = (await uploadFile(services, account, path, options)).fileKey;
      saveFileKey(path, fileKey);
    }
    reportProgress(1);
    references.push({ fileKey, title });
  }
  return references;
}
