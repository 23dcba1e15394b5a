import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../security';

export const nativeKeychain: Keychain = {
  async readSecret(name) {
    const entry = await getGenericPassword({ service: name });
    return entry ? entry.password : null;
  },
  async writeSecret(name, value) {
    await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteSecret(name) {
    await resetGenericPassword({ service: name });
  },
};
