import type { CryptoProvider } from '../../device/security';

export interface PinHash {
  digest: string;
  salt: string;
  iterationCount: number;
}

const SALT_BYTE_COUNT = 16;
const ITERATION_COUNT = 100_000;

export async function createPinHash(crypto: CryptoProvider, pin: string): Promise<PinHash> {
  const salt = crypto.createRandomBase64(SALT_BYTE_COUNT);
  const digest = await crypto.deriveKey(pin, salt, ITERATION_COUNT);
  return { digest, salt, iterationCount: ITERATION_COUNT };
}

export async function matchesPinHash(
  crypto: CryptoProvider,
  pin: string,
  { digest, salt, iterationCount }: PinHash,
): Promise<boolean> {
  return (await crypto.deriveKey(pin, salt, iterationCount)) === digest;
}
