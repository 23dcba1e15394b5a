import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { StorageProvider } from '../core';

export const nativeStorage: StorageProvider = {
  openStore: (id, encryptionKey) => createMMKV({ id, encryptionKey, encryptionType: 'AES-256' }),
  deleteStore: deleteMMKV,
};
