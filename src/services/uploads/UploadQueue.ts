import type { SentDocument } from '@bluewren/contract/documents';
import { isAcceptedReceipt, type Receipt } from '@bluewren/contract/submissions';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorKind } from '../api/ApiError';
import type { FileServices } from '../files/transfer';
import type { Account } from '../session/account';
import { settleSubmission } from '../submissions/submissionApi';
import { cacheSentDocuments, deleteLocalDocuments } from './localDocuments';
import {
  describeFailedTry,
  getRetryDelayMs,
  type QueuedUpload,
  type UploadContent,
} from './queuedUpload';
import type { QueueStorage } from './QueueStorage';
import { sendQueuedUpload, UPLOAD_TARGET } from './sendQueuedUpload';
import type { UploadProgress } from './uploadDocuments';

export interface QueueState {
  /** Oldest first. A submitted upload leaves the queue and becomes a receipt. */
  uploads: QueuedUpload[];
  transfer: { uploadId: string; progress: UploadProgress } | null;
  /** The reference that an upload last received since the app started. */
  latestReference: string | null;
}

/** Calls `callback` after `delayMs`, and returns a function that cancels the call. */
export type ScheduleRetry = (callback: () => void, delayMs: number) => () => void;

interface ActiveTry {
  uploadId: string;
  controller: AbortController;
  completion: Promise<void>;
}

/** Sends one customer's uploads, one at a time, until the account closes. Each step is persisted. */
export class UploadQueue {
  readonly store: StoreApi<QueueState>;
  private activeTry: ActiveTry | null = null;
  private cancelRetry: (() => void) | null = null;
  private readonly idsBeingRemoved = new Set<string>();

  constructor(
    private readonly services: FileServices,
    private readonly account: Account,
    private readonly storage: QueueStorage,
    private readonly scheduleRetry: ScheduleRetry,
  ) {
    const uploads = storage.readUploads(account.customerId);
    this.store = createStore<QueueState>(() => ({
      uploads,
      transfer: null,
      latestReference: null,
    }));
    const unsubscribe = services.connectivity.store.subscribe(() => this.sendNextUpload());
    account.closeSignal.addEventListener('abort', () => {
      unsubscribe();
      this.cancelRetry?.();
    });
    this.sendNextUpload();
  }

  /** Queues `content`. `replacedUpload` is a refused upload of which it is the edited version. */
  addUpload(content: UploadContent, replacedUpload?: QueuedUpload): void {
    const upload: QueuedUpload = {
      id: this.services.device.crypto.createUuid(),
      queuedAt: this.account.clock.getTime().toISOString(),
      content,
      fileKeysByPath: replacedUpload?.fileKeysByPath ?? {},
      idempotencyKey: null,
      failedTryCount: 0,
      failure: null,
    };
    this.saveUploads((uploads) => [
      ...uploads.filter(({ id }) => id !== replacedUpload?.id),
      upload,
    ]);
    this.sendNextUpload();
  }

  retryUpload(uploadId: string): void {
    this.updateUpload(uploadId, { failure: null, failedTryCount: 0 });
    this.sendNextUpload();
  }

  /** Throws, and keeps the upload, if it may have reached the agency and that cannot be checked. */
  async removeUpload(uploadId: string): Promise<'removed' | 'alreadySubmitted'> {
    this.idsBeingRemoved.add(uploadId);
    try {
      if (this.activeTry?.uploadId === uploadId) {
        this.activeTry.controller.abort();
        await this.activeTry.completion;
      }
      const upload = this.findUpload(uploadId);
      const key = upload?.idempotencyKey;
      const receipt = key ? await settleSubmission(this.account, UPLOAD_TARGET, key) : null;
      if (receipt) {
        await this.completeUpload(receipt);
      }
      if (!upload || receipt) {
        return 'alreadySubmitted';
      }
      this.saveUploads((uploads) => uploads.filter(({ id }) => id !== uploadId));
      await deleteLocalDocuments(this.services.device.files, upload.content.documents);
      return 'removed';
    } finally {
      this.idsBeingRemoved.delete(uploadId);
      this.sendNextUpload();
    }
  }

  /** Completes failed uploads whose answers were lost, but which `receipts` show as accepted. */
  async applyReceipts(receipts: Receipt[]): Promise<void> {
    for (const { idempotencyKey, failure } of this.store.getState().uploads) {
      const receipt = receipts.find(({ id }) => id === idempotencyKey) ?? null;
      if (failure && isAcceptedReceipt(receipt)) {
        await this.completeUpload(receipt);
      }
    }
  }

  private sendNextUpload(): void {
    const upload = this.store
      .getState()
      .uploads.find(({ id, failure }) => !failure && !this.idsBeingRemoved.has(id));
    const canSend = this.services.connectivity.isOnline() && !this.account.closeSignal.aborted;
    if (!upload || !canSend || this.activeTry || this.cancelRetry) {
      return;
    }
    const controller = new AbortController();
    const completion = this.runTry(upload.id, controller.signal).finally(() => {
      this.activeTry = null;
      this.store.setState({ transfer: null });
      this.sendNextUpload();
    });
    this.activeTry = { uploadId: upload.id, controller, completion };
  }

  private async runTry(uploadId: string, signal: AbortSignal): Promise<void> {
    const getUpload = (): QueuedUpload => this.findUpload(uploadId) as QueuedUpload;
    try {
      const receipt = await sendQueuedUpload(this.services, this.account, {
        getUpload,
        updateUpload: (changes) => this.updateUpload(uploadId, changes),
        onProgress: (progress) => this.store.setState({ transfer: { uploadId, progress } }),
        signal,
      });
      await this.completeUpload(receipt);
    } catch (error) {
      if (await this.countsAsFailedTry(error)) {
        this.updateUpload(uploadId, describeFailedTry(getUpload(), error));
        this.startBackoff(getUpload(), error);
      }
    }
  }

  /** A cancellation, an ended sign-in and a loss of connection spend none of the tries. */
  private async countsAsFailedTry(error: unknown): Promise<boolean> {
    return hasErrorKind(error, 'offline', 'timeout')
      ? this.services.connectivity.probeServer()
      : !hasErrorKind(error, 'aborted') && !this.account.closeSignal.aborted;
  }

  private startBackoff({ failure, failedTryCount }: QueuedUpload, error: unknown): void {
    const endBackoff = (): void => {
      this.cancelRetry = null;
      this.sendNextUpload();
    };
    if (!failure) {
      this.cancelRetry = this.scheduleRetry(endBackoff, getRetryDelayMs(failedTryCount, error));
    }
  }

  private async completeUpload(receipt: Receipt): Promise<void> {
    const { uploads } = this.store.getState();
    const upload = uploads.find(({ idempotencyKey }) => idempotencyKey === receipt.id);
    if (upload) {
      const { files } = this.services.device;
      const { documents } = receipt.summary as { documents: SentDocument[] };
      this.saveUploads(() => uploads.filter((entry) => entry !== upload));
      this.store.setState({ latestReference: receipt.reference });
      await cacheSentDocuments(files, this.account, upload.content.documents, documents);
    }
  }

  private findUpload(uploadId: string): QueuedUpload | undefined {
    return this.store.getState().uploads.find(({ id }) => id === uploadId);
  }

  private updateUpload(uploadId: string, changes: Partial<QueuedUpload>): void {
    this.saveUploads((uploads) =>
      uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
    );
  }

  private saveUploads(transform: (uploads: QueuedUpload[]) => QueuedUpload[]): void {
    if (!this.account.closeSignal.aborted) {
      const uploads = transform(this.store.getState().uploads);
      this.storage.writeUploads(this.account.customerId, uploads);
      this.store.setState({ uploads });
    }
  }
}
