import type { CryptoProvider } from '../../../src/device/security';

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

export const browserCrypto: CryptoProvider = {
  createUuid: () => crypto.randomUUID(),
  createRandomBase64: (byteCount) =>
    encodeBase64(crypto.getRandomValues(new Uint8Array(byteCount))),
  async deriveKey(secret, salt, iterations) {
    const encoder = new TextEncoder();
    const key = await crypto.subtle.importKey('raw', encoder.encode(secret), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: encoder.encode(salt), iterations };
    return encodeBase64(new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256)));
  },
};
