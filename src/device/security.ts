import type { Unsubscribe } from './core';

/** Secrets of this device only. They are in no backup, and on iOS they outlast an uninstall. */
export interface Keychain {
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export type BiometricFailure = 'cancelled' | 'invalidated' | 'failed';

export class BiometricError extends Error {
  constructor(readonly failure: BiometricFailure) {
    super(`Biometric authentication did not succeed: failure=${failure}`);
  }
}

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

/** One keychain secret behind a fingerprint or face check. A failed check throws `BiometricError`. */
export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  readSecret(prompt: BiometricPrompt): Promise<string | null>;
  writeSecret(value: string, prompt: BiometricPrompt): Promise<void>;
  deleteSecret(): Promise<void>;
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

/** Unaffected by the phone's date and time setting, but it can pause while the phone sleeps. */
export interface MonotonicClock {
  getElapsedMs(): number;
}

export interface Haptics {
  playFeedback(kind: 'keyPress' | 'error'): void;
}

export interface SecurityCapabilities {
  keychain: Keychain;
  biometrics: Biometrics;
  crypto: CryptoProvider;
  lifecycle: AppLifecycle;
  monotonicClock: MonotonicClock;
  haptics: Haptics;
}
