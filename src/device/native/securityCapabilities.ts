import type { SecurityCapabilities } from '../security';
import { nativeBiometrics } from './biometrics';
import { nativeCrypto } from './crypto';
import { nativeHaptics } from './haptics';
import { nativeKeychain } from './keychain';
import { nativeLifecycle } from './lifecycle';

// A React Native global that its type definitions omit.
declare const performance: { now(): number };

export function createSecurityCapabilities(): SecurityCapabilities {
  return {
    keychain: nativeKeychain,
    biometrics: nativeBiometrics,
    crypto: nativeCrypto,
    lifecycle: nativeLifecycle,
    monotonicClock: { getElapsedMs: () => performance.now() },
    haptics: nativeHaptics,
  };
}
