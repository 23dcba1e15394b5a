import { createElement } from 'react';
import type { CoreCapabilities, DatePickerProps } from '../../../src/device/core';
import { createEmitter } from './emitter';

function createMemoryStorage() {
  const stores = new Map<string, { encryptionKey?: string; entries: Map<string, string> }>();
  return {
    stores,
    openStore(storeId: string, encryptionKey?: string) {
      const existingStore = stores.get(storeId);
      // As with MMKV, a store that is opened with another key reads as empty.
      const entries =
        existingStore && existingStore.encryptionKey === encryptionKey
          ? existingStore.entries
          : new Map<string, string>();
      stores.set(storeId, { encryptionKey, entries });
      return {
        getString: (key: string) => entries.get(key),
        set: (key: string, value: string) => void entries.set(key, value),
        remove: (key: string) => void entries.delete(key),
        getAllKeys: () => [...entries.keys()],
      };
    },
    deleteStore: (storeId: string) => void stores.delete(storeId),
  };
}

export function createCoreCapabilities() {
  const clock = { offsetMs: 0, getTime: () => new Date(Date.now() + clock.offsetMs) };
  const openedUrls: string[] = [];
  const copiedTexts: string[] = [];
  return {
    storage: createMemoryStorage(),
    clock,
    network: createEmitter<boolean | null>(),
    links: Object.assign(createEmitter<string>(), {
      openedUrls,
      getInitialUrl: async (): Promise<string | null> => null,
      openUrl: async (url: string) => void openedUrls.push(url),
      openAppSettings: async () => void openedUrls.push('app-settings:'),
    }),
    system: Object.assign(
      { copiedTexts },
      {
        getDeviceName: () => 'Test phone',
        getAppVersion: () => '1.0.0',
        getFontScale: () => 1,
        getLanguageCodes: () => ['en'],
        subscribeToLanguages: createEmitter<undefined>().subscribe,
        setLayoutDirection: () => undefined,
        copyText: (text: string) => void copiedTexts.push(text),
      },
    ),
    datePicker: {
      presentation: 'dialog',
      // Tests pick a date with `fireEvent.changeText(screen.getByLabelText('Date picker'), date)`.
      View: ({ onChange }: DatePickerProps) =>
        createElement('TextInput', { accessibilityLabel: 'Date picker', onChangeText: onChange }),
    },
  } satisfies CoreCapabilities;
}
