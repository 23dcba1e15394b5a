import type { SecurityCapabilities } from '../security';
import { nativeCrypto } from './crypto';
import { nativeHaptics } from './haptics';
import { nativeKeychain } from './keychain';
import { nativeLifecycle } from './lifecycle';

export function createSecurityCapabilities(): SecurityCapabilities {
  return {
    keychain: nativeKeychain,
    crypto: nativeCrypto,
    lifecycle: nativeLifecycle,
    haptics: nativeHaptics,
  };
}
