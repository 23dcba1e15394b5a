import { pbkdf2, randomBytes, randomUUID } from 'react-native-quick-crypto';
import type { CryptoProvider } from '../security';

export const nativeCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  createRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64'),
  deriveKey: (secret, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, iterationCount, 32, 'sha256', (error, key) =>
        key ? resolve(key.toString('base64')) : reject(error),
      );
    }),
};
