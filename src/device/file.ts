import type { ComponentType } from 'react';

/**
 * One private directory that is excluded from backups. Paths are relative to it. A method that
 * writes creates missing parent directories and replaces an existing file.
 */
export interface FileSystem {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes `text` as UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Returns null when no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the names of the entries in `path`, or none when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns a URI of the file for `Image` and `PdfView`. */
  getUri(path: string): Promise<string>;
  /** Deletes what pickers, the compressor and the share sheet left in the system's caches. */
  clearTemporaryFiles(): Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The local file that is sent or written. */
  path: string;
  signal: AbortSignal;
  /** `totalBytes` is 0 or negative when the size is unknown. */
  onProgress(transferredBytes: number, totalBytes: number): void;
}

export interface TransferResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  readText(): Promise<string>;
}

/** Both methods resolve for every HTTP status, and reject on a transport error or an abort. */
export interface FileTransfers {
  /** Posts the file as the multipart field `file`. */
  uploadFile(request: TransferRequest): Promise<TransferResponse>;
  /** Writes the response body to the file, whatever the status. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}

export interface ShareRequest {
  path: string;
  /** The name that the receiving app sees. It must be a valid file name. */
  fileName: string;
  mime: string;
}

export interface FileSharing {
  /** Opens the share sheet with a copy of the file. Dismissing the sheet is not an error. */
  shareFile(request: ShareRequest): Promise<void>;
}

export type RenderFailure = 'passwordRequired' | 'unreadable';

export interface PdfViewProps {
  uri: string;
  label: string;
  /** 1 fits the page to the width of the view. */
  scale: number;
  maxScale: number;
  backgroundColor: string;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(failure: RenderFailure): void;
}

export interface FileCapabilities {
  files: FileSystem;
  transfers: FileTransfers;
  sharing: FileSharing;
  PdfView: ComponentType<PdfViewProps>;
}
