import { pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';
import {
  BiometricError,
  type BiometricFailure,
  type LifecycleState,
} from '../../../src/device/security';
import { createEmitter } from './emitter';

function createBiometrics() {
  const biometrics = {
    secret: null as string | null,
    /** Makes every fingerprint or face check fail. */
    failure: null as BiometricFailure | null,
    isEnrolled: async () => true,
    async readSecret() {
      authenticateUser();
      return biometrics.secret;
    },
    async writeSecret(value: string) {
      authenticateUser();
      biometrics.secret = value;
    },
    async deleteSecret() {
      biometrics.secret = null;
    },
  };
  function authenticateUser(): void {
    if (biometrics.failure) {
      throw new BiometricError(biometrics.failure);
    }
  }
  return biometrics;
}

export function createSecurityCapabilities() {
  const secrets = new Map<string, string>();
  const playedFeedback: string[] = [];
  const monotonicClock = { elapsedMs: 0, getElapsedMs: () => monotonicClock.elapsedMs };
  return {
    keychain: {
      secrets,
      readSecret: async (name: string) => secrets.get(name) ?? null,
      writeSecret: async (name: string, value: string) => void secrets.set(name, value),
      deleteSecret: async (name: string) => void secrets.delete(name),
    },
    biometrics: createBiometrics(),
    crypto: {
      createUuid: () => randomUUID(),
      createRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
      deriveKey: async (secret: string, salt: string, iterationCount: number) =>
        pbkdf2Sync(secret, salt, iterationCount, 32, 'sha256').toString('base64'),
    },
    lifecycle: createEmitter<LifecycleState>(),
    monotonicClock,
    haptics: { playedFeedback, playFeedback: (kind: string) => void playedFeedback.push(kind) },
  };
}
