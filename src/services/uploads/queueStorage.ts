import type { Device } from '../../device/device';
import { JsonStore } from '../storage/JsonStore';

const STORE_ID = 'uploads';
const ENCRYPTION_KEY_NAME = 'au.bluewren.app.uploadQueueKey';

/** Opens the encrypted store of every customer's queue. Its key outlives any one sign-in. */
export async function openQueueStore({ keychain, crypto, storage }: Device): Promise<JsonStore> {
  let encryptionKey = await keychain.readSecret(ENCRYPTION_KEY_NAME);
  if (encryptionKey === null) {
    encryptionKey = crypto.createRandomBase64(24);
    await keychain.writeSecret(ENCRYPTION_KEY_NAME, encryptionKey);
  }
  return new JsonStore(storage.openStore(STORE_ID, encryptionKey));
}
