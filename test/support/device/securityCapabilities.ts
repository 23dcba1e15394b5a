import { pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';
import type { LifecycleState } from '../../../src/device/security';
import { createEmitter } from './emitter';

export function createSecurityCapabilities() {
  const secrets = new Map<string, string>();
  return {
    keychain: {
      secrets,
      readSecret: async (name: string) => secrets.get(name) ?? null,
      writeSecret: async (name: string, value: string) => void secrets.set(name, value),
      deleteSecret: async (name: string) => void secrets.delete(name),
    },
    crypto: {
      createUuid: () => randomUUID(),
      createRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
      deriveKey: async (secret: string, salt: string, iterationCount: number) =>
        pbkdf2Sync(secret, salt, iterationCount, 32, 'sha256').toString('base64'),
    },
    lifecycle: createEmitter<LifecycleState>(),
    haptics: { playFeedback: () => undefined },
  };
}
