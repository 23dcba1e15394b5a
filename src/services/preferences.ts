import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LanguageCode } from '../i18n/languages';
import type { JsonStore } from './storage/JsonStore';

export type Appearance = 'system' | 'light' | 'dark';

/** Settings of the phone rather than of a customer. They outlast a sign-out. */
export interface Preferences {
  appearance: Appearance;
  /** `null` follows the phone's language. */
  languageCode: LanguageCode | null;
}

const PREFERENCES_KEY = 'preferences';

export function createPreferenceStore(deviceStore: JsonStore): StoreApi<Preferences> {
  const store = createStore<Preferences>(() => ({
    appearance: 'system',
    languageCode: null,
    ...deviceStore.readValue<Partial<Preferences>>(PREFERENCES_KEY),
  }));
  store.subscribe((preferences) => deviceStore.writeValue(PREFERENCES_KEY, preferences));
  return store;
}
