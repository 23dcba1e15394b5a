import type { AcceptedReceipt } from '@bluewren/contract/submissions';
import { ApiError, hasErrorKind } from '../api/ApiError';
import type { FileServices } from '../files/transfer';
import type { Account } from '../session/account';
import {
  isVoidedKeyError,
  sendSubmission,
  type SubmissionTarget,
} from '../submissions/submissionApi';
import type { QueuedUpload } from './queuedUpload';
import { uploadDocuments, type UploadProgress } from './uploadDocuments';

export const UPLOAD_TARGET: SubmissionTarget = { path: '/document-uploads', affectedRecords: [] };

/** One try's access to its entry in the queue. */
interface UploadHandle {
  getUpload(): QueuedUpload;
  /** Persists `changes` before it returns. */
  updateUpload(changes: Partial<QueuedUpload>): void;
  onProgress(progress: UploadProgress): void;
  signal: AbortSignal;
}

async function uploadAndSubmit(
  services: FileServices,
  account: Account,
  { getUpload, updateUpload, onProgress, signal }: UploadHandle,
): Promise<AcceptedReceipt> {
  const { content } = getUpload();
  const documents = await uploadDocuments(services, account, content.documents, {
    findFileKey: (path) => getUpload().fileKeysByPath[path],
    saveFileKey: (path, fileKey) =>
      updateUpload({
        fileKeysByPath: { ...getUpload().fileKeysByPath, [path]: fileKey },
        failedTryCount: 0,
      }),
    onProgress,
    signal,
  });
  if (signal.aborted) {
    throw new ApiError('aborted');
  }
  const idempotencyKey = getUpload().idempotencyKey ?? services.device.crypto.createUuid();
  updateUpload({ idempotencyKey });
  const body = { ...content, documents };
  return sendSubmission(account, UPLOAD_TARGET, { idempotencyKey, body });
}

/** Makes one try: sends the documents that the server does not hold, then the submission. */
export async function sendQueuedUpload(
  services: FileServices,
  account: Account,
  handle: UploadHandle,
): Promise<AcceptedReceipt> {
  const sendUpload = (): Promise<AcceptedReceipt> => uploadAndSubmit(services, account, handle);
  return sendUpload()
    .catch((error: unknown) => {
      if (!isVoidedKeyError(error)) {
        throw error;
      }
      handle.updateUpload({ idempotencyKey: null });
      return sendUpload();
    })
    .catch((error: unknown) => {
      // A 404 means that the server has cleared documents that stayed unattached for too long.
      if (!hasErrorKind(error, 'notFound')) {
        throw error;
      }
      handle.updateUpload({ idempotencyKey: null, fileKeysByPath: {} });
      return sendUpload();
    });
}
