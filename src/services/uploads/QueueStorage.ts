import type { Device } from '../../device/device';
import { JsonStore } from '../storage/JsonStore';
import type { LocalDocument } from './localDocuments';
import type { QueuedUpload } from './queuedUpload';

const STORE_ID = 'uploads';
const ENCRYPTION_KEY_NAME = 'au.bluewren.app.uploadQueueKey';
const QUEUE_KEY_PREFIX = 'queue:';
const ACTIVE_CUSTOMER_KEY = 'activeCustomerId';

export class UnreadableQueueError extends Error {}

/** Every customer's queue, in an encrypted store whose key outlives any one sign-in. */
export class QueueStorage {
  private constructor(private readonly store: JsonStore) {}

  static async open({ keychain, crypto, storage }: Device): Promise<QueueStorage> {
    let encryptionKey = await keychain.readSecret(ENCRYPTION_KEY_NAME).catch(() => {
      throw new UnreadableQueueError(`The keychain entry ${ENCRYPTION_KEY_NAME} is unreadable.`);
    });
    if (encryptionKey === null) {
      storage.deleteStore(STORE_ID);
      encryptionKey = crypto.createRandomBase64(24);
      await keychain.writeSecret(ENCRYPTION_KEY_NAME, encryptionKey);
    }
    return new QueueStorage(new JsonStore(storage.openStore(STORE_ID, encryptionKey)));
  }

  /** Replaces the key, which discards every customer's queue. */
  static async reset(device: Device): Promise<QueueStorage> {
    await device.keychain.deleteSecret(ENCRYPTION_KEY_NAME);
    return QueueStorage.open(device);
  }

  readUploads(customerId: string): QueuedUpload[] {
    return this.store.readValue(QUEUE_KEY_PREFIX + customerId) ?? [];
  }

  writeUploads(customerId: string, uploads: QueuedUpload[]): void {
    if (uploads.length > 0) {
      this.store.writeValue(QUEUE_KEY_PREFIX + customerId, uploads);
    } else {
      this.store.removeValue(QUEUE_KEY_PREFIX + customerId);
    }
  }

  listAllDocuments(): LocalDocument[] {
    return this.store
      .listKeys(QUEUE_KEY_PREFIX)
      .flatMap((key) => this.store.readValue<QueuedUpload[]>(key) ?? [])
      .flatMap((upload) => upload.content.documents);
  }

  /** Records who is signed in, for a wipe that runs when no account is open. */
  setActiveCustomerId(customerId: string | null): void {
    this.store.writeValue(ACTIVE_CUSTOMER_KEY, customerId);
  }

  getActiveCustomerId(): string | null {
    return this.store.readValue<string | null>(ACTIVE_CUSTOMER_KEY) ?? null;
  }
}
