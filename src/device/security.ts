import type { Unsubscribe } from './core';

export interface Keychain {
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface CryptoProvider {
  createUuid(): string;
  createRandomBase64(byteCount: number): string;
  /** PBKDF2-HMAC-SHA256 with a 32-byte output, in base64. */
  deriveKey(secret: string, salt: string, iterationCount: number): Promise<string>;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Haptics {
  playFeedback(kind: 'keyPress' | 'error'): void;
}

export interface SecurityCapabilities {
  keychain: Keychain;
  crypto: CryptoProvider;
  lifecycle: AppLifecycle;
  haptics: Haptics;
}
