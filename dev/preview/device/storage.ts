import type { StorageProvider } from '../../../src/device/core';

function listStorageKeys(prefix: string): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(prefix));
}

/** Stores in localStorage, unencrypted: the preview holds only sample families. */
export const browserStorage: StorageProvider = {
  openStore(storeId) {
    const prefix = `store:${storeId}:`;
    return {
      getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
      set: (key, value) => localStorage.setItem(prefix + key, value),
      remove: (key) => localStorage.removeItem(prefix + key),
      getAllKeys: () => listStorageKeys(prefix).map((key) => key.slice(prefix.length)),
    };
  },
  deleteStore(storeId) {
    listStorageKeys(`store:${storeId}:`).forEach((key) => localStorage.removeItem(key));
  },
};
