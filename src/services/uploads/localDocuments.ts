import { inspectDocument } from '@bluewren/contract/documentInspection';
import { documentTitleSchema, type SentDocument } from '@bluewren/contract/documents';
import { FILE_EXTENSIONS, type FileMime } from '@bluewren/contract/files';
import { validateInput } from '@bluewren/contract/validation/validate';
import type { Device } from '../../device/device';
import type { FileSystem } from '../../device/file';
import type { CapturedDocument } from '../capture/captureDocuments';
import { addCachedFile } from '../files/fileCache';
import { UPLOADS_DIRECTORY } from '../files/paths';
import { writeAccountFile } from '../files/writeAccountFile';
import type { Account } from '../session/account';

/** A photo or PDF in the phone's private directory that has not been submitted yet. */
export interface LocalDocument {
  path: string;
  mime: FileMime;
  title: string | null;
  pageCount: number;
  sizeBytes: number;
}

export function sumSizeBytes(documents: LocalDocument[]): number {
  return documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Applies the page rules to a document that follows `precedingPageCount` pages, and saves it. */
export async function saveLocalDocument(
  { files, crypto }: Device,
  account: Account,
  { bytes, mime, name }: CapturedDocument,
  precedingPageCount: number,
): Promise<LocalDocument> {
  const pageCount = await inspectDocument(bytes, precedingPageCount);
  const path = `${UPLOADS_DIRECTORY}/${crypto.createUuid()}.${FILE_EXTENSIONS[mime]}`;
  await writeAccountFile(files, account, path, bytes);
  const title = validateInput(documentTitleSchema, name).isValid ? name : null;
  return { path, mime, title, pageCount, sizeBytes: bytes.length };
}

/** A file that cannot be deleted now is left to `deleteUnreferencedDocuments`. */
export async function deleteLocalDocuments(
  files: FileSystem,
  documents: LocalDocument[],
): Promise<void> {
  await Promise.allSettled(documents.map(({ path }) => files.deletePath(path)));
}

/** Moves submitted documents to the file cache, so that viewing them needs no download. */
export async function cacheSentDocuments(
  files: FileSystem,
  account: Account,
  localDocuments: LocalDocument[],
  sentDocuments: SentDocument[],
): Promise<void> {
  await Promise.allSettled(
    localDocuments.map(({ path }, index) =>
      addCachedFile(files, account, sentDocuments[index] as SentDocument, path),
    ),
  );
}

export async function deleteUnreferencedDocuments(
  files: FileSystem,
  referencedDocuments: LocalDocument[],
): Promise<void> {
  const referencedPaths = new Set(referencedDocuments.map(({ path }) => path));
  const fileNames = await files.listDirectory(UPLOADS_DIRECTORY);
  await Promise.all(
    fileNames
      .map((fileName) => `${UPLOADS_DIRECTORY}/${fileName}`)
      .filter((path) => !referencedPaths.has(path))
      .map((path) => files.deletePath(path)),
  );
}
