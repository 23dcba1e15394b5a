import type { Timestamp } from '@bluewren/contract/dates';
import { DocumentError } from '@bluewren/contract/documentPages';
import type { WithDocuments } from '@bluewren/contract/documents';
import type { DocumentUpload } from '@bluewren/contract/documentUploads';
import type { MessageKey, MessageParams } from '@bluewren/contract/validation/messages';
import { ApiError } from '../api/ApiError';
import { isRefusalError } from '../submissions/submissionApi';
import type { LocalDocument } from './localDocuments';

export const MAX_TRY_COUNT = 5;

const FIRST_RETRY_DELAY_MS = 2000;

export type UploadContent = WithDocuments<DocumentUpload, LocalDocument>;

export type UploadFailure =
  | { cause: 'triesExhausted' }
  | { cause: 'refused'; reason: string }
  | { cause: 'invalidDocument'; key: MessageKey; params: MessageParams };

/** An upload that has no reference yet. */
export interface QueuedUpload {
  id: string;
  queuedAt: Timestamp;
  content: UploadContent;
  /** The keys of the documents that the server already holds. */
  fileKeysByPath: Record<string, string>;
  /** Set from the first send of the submission until its outcome is known. */
  idempotencyKey: string | null;
  /** Tries that have failed, with the server reachable, since a document last arrived. */
  failedTryCount: number;
  /** Null while the upload is pending. */
  failure: UploadFailure | null;
}

/** The changes to `upload` after a try that ended with `error`. */
export function describeFailedTry(upload: QueuedUpload, error: unknown): Partial<QueuedUpload> {
  if (error instanceof DocumentError) {
    return { failure: { cause: 'invalidDocument', key: error.key, params: error.params } };
  }
  if (error instanceof ApiError && isRefusalError(error)) {
    const reason = error.details.reason ?? '';
    return { idempotencyKey: null, failure: { cause: 'refused', reason } };
  }
  const failedTryCount = upload.failedTryCount + 1;
  return {
    failedTryCount,
    failure: failedTryCount < MAX_TRY_COUNT ? null : { cause: 'triesExhausted' },
  };
}

/** 2 s, doubling with each failed try, and never shorter than the server's Retry-After. */
export function getRetryDelayMs(failedTryCount: number, error: unknown): number {
  const retryAfterSeconds = error instanceof ApiError ? error.details.retryAfterSeconds : undefined;
  return Math.max(
    FIRST_RETRY_DELAY_MS * 2 ** (failedTryCount - 1),
    (retryAfterSeconds ?? 0) * 1000,
  );
}
