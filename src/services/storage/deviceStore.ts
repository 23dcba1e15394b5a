import type { StorageProvider } from '../../device/core';
import { JsonStore } from './JsonStore';

/** The format of every store and file on the phone. A change of format increments it and migrates. */
const STORAGE_FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export function openDeviceStore(storage: StorageProvider): JsonStore {
  const deviceStore = new JsonStore(storage.openStore('device'));
  if (deviceStore.readValue(FORMAT_VERSION_KEY) === undefined) {
    deviceStore.writeValue(FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION);
  }
  return deviceStore;
}
