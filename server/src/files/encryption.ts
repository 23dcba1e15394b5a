import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Returns the IV, ciphertext and tag, concatenated. `associatedData` is authenticated, not stored. */
export function encryptBytes(key: Buffer, plaintext: Buffer, associatedData: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(associatedData));
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Throws when `key` or `associatedData` differs from that of `encryptBytes`, or `message` was altered. */
export function decryptBytes(key: Buffer, message: Buffer, associatedData: string): Buffer {
  const iv = message.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(associatedData))
    .setAuthTag(message.subarray(-TAG_BYTES));
  const plaintext = decipher.update(message.subarray(IV_BYTES, -TAG_BYTES));
  decipher.final();
  return plaintext;
}
