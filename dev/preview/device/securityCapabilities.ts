import type { AppLifecycle, SecurityCapabilities } from '../../../src/device/security';
import { lifecycleCommand } from '../controls/phoneSettings';
import { browserCrypto } from './crypto';
import { browserBiometrics, browserKeychain } from './keychain';

/** Follows both the dev menu and the visibility of the browser tab. */
const browserLifecycle: AppLifecycle = {
  subscribe(listener) {
    const reportVisibility = (): void => listener(document.hidden ? 'background' : 'active');
    const unsubscribeCommand = lifecycleCommand.subscribe(listener);
    document.addEventListener('visibilitychange', reportVisibility);
    return () => {
      unsubscribeCommand();
      document.removeEventListener('visibilitychange', reportVisibility);
    };
  },
};

export function createSecurityCapabilities(): SecurityCapabilities {
  return {
    keychain: browserKeychain,
    biometrics: browserBiometrics,
    crypto: browserCrypto,
    lifecycle: browserLifecycle,
    monotonicClock: { getElapsedMs: () => performance.now() },
    haptics: { playFeedback: (kind) => navigator.vibrate?.(kind === 'error' ? 80 : 10) },
  };
}
