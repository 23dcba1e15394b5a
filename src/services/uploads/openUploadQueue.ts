import { ApiError } from '../api/ApiError';
import type { FileServices } from '../files/transfer';
import type { Account } from '../session/account';
import { listDraftDocuments } from './drafts';
import { deleteUnreferencedDocuments } from './localDocuments';
import { QueueStorage } from './QueueStorage';
import { UploadQueue, type ScheduleRetry } from './UploadQueue';

const queuesByAccount = new WeakMap<Account, Promise<UploadQueue>>();

const scheduleWithTimer: ScheduleRetry = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};

/** Deletes the pages that nothing refers to any more, then loads and starts the account's queue. */
export async function openUploadQueue(
  services: FileServices,
  account: Account,
  scheduleRetry: ScheduleRetry,
): Promise<UploadQueue> {
  const storage = await QueueStorage.open(services.device);
  if (account.closeSignal.aborted) {
    throw new ApiError('aborted');
  }
  storage.setActiveCustomerId(account.customerId);
  await deleteUnreferencedDocuments(services.device.files, [
    ...storage.listAllDocuments(),
    ...listDraftDocuments(account),
  ]);
  return new UploadQueue(services, account, storage, scheduleRetry);
}

/** Returns the account's one queue, opening it on the first call and again after a failure. */
export function getUploadQueue(services: FileServices, account: Account): Promise<UploadQueue> {
  let queue = queuesByAccount.get(account);
  if (!queue) {
    queue = openUploadQueue(services, account, scheduleWithTimer);
    queuesByAccount.set(account, queue);
    queue.catch(() => queuesByAccount.delete(account));
  }
  return queue;
}
