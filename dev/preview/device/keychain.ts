import { BiometricError, type Biometrics, type Keychain } from '../../../src/device/security';
import {
  biometricResultSetting,
  biometricsEnrolledSetting,
  keychainFaultSetting,
} from '../controls/securitySettings';

const BIOMETRIC_SECRET_NAME = 'biometric';

function openKeychainStorage(): Storage {
  if (keychainFaultSetting.getValue()) {
    throw new Error('Simulated keychain fault');
  }
  return localStorage;
}

function authenticateUser(): void {
  const result = biometricResultSetting.getValue();
  if (result !== 'recognised') {
    throw new BiometricError(result);
  }
}

export const browserKeychain: Keychain = {
  readSecret: async (name) => openKeychainStorage().getItem(`keychain:${name}`),
  writeSecret: async (name, value) => openKeychainStorage().setItem(`keychain:${name}`, value),
  deleteSecret: async (name) => openKeychainStorage().removeItem(`keychain:${name}`),
};

export const browserBiometrics: Biometrics = {
  isEnrolled: async () => biometricsEnrolledSetting.getValue(),
  async readSecret() {
    authenticateUser();
    return browserKeychain.readSecret(BIOMETRIC_SECRET_NAME);
  },
  async writeSecret(value) {
    authenticateUser();
    await browserKeychain.writeSecret(BIOMETRIC_SECRET_NAME, value);
  },
  deleteSecret: () => browserKeychain.deleteSecret(BIOMETRIC_SECRET_NAME),
};
