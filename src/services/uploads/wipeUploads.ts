import type { Device } from '../../device/device';
import type { SignOutReason } from '../session/Session';
import { deleteUnreferencedDocuments } from './localDocuments';
import { QueueStorage, UnreadableQueueError } from './QueueStorage';

/**
 * Deletes the pages of drafts and the pickers' temporary files. The customer's queue is discarded
 * only when `reason` is `requested`; otherwise it waits for the same customer to register again.
 * If the key is unreadable, a `requested` sign-out discards every customer's queue.
 */
export async function wipeUploads(
  { device }: { device: Device },
  reason: SignOutReason,
): Promise<void> {
  const storage = await QueueStorage.open(device).catch((error: unknown) => {
    if (reason === 'requested' && error instanceof UnreadableQueueError) {
      return QueueStorage.reset(device);
    }
    throw error;
  });
  const customerId = storage.getActiveCustomerId();
  if (reason === 'requested' && customerId !== null) {
    storage.writeUploads(customerId, []);
  }
  storage.setActiveCustomerId(null);
  await Promise.all([
    deleteUnreferencedDocuments(device.files, storage.listAllDocuments()),
    device.pickers.deleteTemporaryFiles(),
  ]);
}
