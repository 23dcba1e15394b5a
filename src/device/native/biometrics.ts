import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { BiometricError, type BiometricFailure, type Biometrics } from '../security';

const service = 'au.bluewren.app.biometric';
const accessControl = ACCESS_CONTROL.BIOMETRY_CURRENT_SET;

const failuresByErrorCode: Record<string, BiometricFailure> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.AUTH_INVALIDATED]: 'invalidated',
};

function throwBiometricError({ code }: { code: string }): never {
  throw new BiometricError(failuresByErrorCode[code] ?? 'failed');
}

export const nativeBiometrics: Biometrics = {
  isEnrolled: async () => (await getSupportedBiometryType()) !== null,
  async readSecret(authenticationPrompt) {
    const options = { service, accessControl, authenticationPrompt };
    const entry = await getGenericPassword(options).catch(throwBiometricError);
    return entry ? entry.password : null;
  },
  async writeSecret(value, authenticationPrompt) {
    await setGenericPassword(service, value, {
      service,
      accessControl,
      authenticationPrompt,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    }).catch(throwBiometricError);
  },
  async deleteSecret() {
    await resetGenericPassword({ service });
  },
};
