import type { SecurityCapabilities } from '../../../src/device/security';
import { lifecycleCommand } from '../controls/phoneSettings';
import { browserCrypto } from './crypto';

export function createSecurityCapabilities(): SecurityCapabilities {
  return {
    keychain: {
      readSecret: async (name) => localStorage.getItem(`keychain:${name}`),
      writeSecret: async (name, value) => localStorage.setItem(`keychain:${name}`, value),
      deleteSecret: async (name) => localStorage.removeItem(`keychain:${name}`),
    },
    crypto: browserCrypto,
    lifecycle: { subscribe: lifecycleCommand.subscribe },
    haptics: { playFeedback: (kind) => navigator.vibrate(kind === 'error' ? 80 : 10) },
  };
}
