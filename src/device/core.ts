import type { CalendarDate } from '@bluewren/contract/dates';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type LayoutDirection = 'ltr' | 'rtl';

export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface StorageProvider {
  /** Opens or creates a persistent store. `encryptionKey` is 32 ASCII characters. */
  openStore(storeId: string, encryptionKey?: string): KeyValueStore;
  /** Deletes the store's files. Handles that were opened earlier must not be used again. */
  deleteStore(storeId: string): void;
}

export interface Clock {
  getTime(): Date;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. `null` means that the state is unknown. */
  subscribe(listener: (isConnected: boolean | null) => void): Unsubscribe;
}

export interface SystemLinks {
  getInitialUrl(): Promise<string | null | undefined>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens a `tel:` or `https:` URL in another app. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface SystemServices {
  getDeviceName(): string;
  getAppVersion(): string;
  getFontScale(): number;
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  /** Calls `listener` whenever the language codes may have changed. */
  subscribeToLanguages(listener: () => void): Unsubscribe;
  setLayoutDirection(direction: LayoutDirection): void;
  copyText(text: string): void;
}

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  locale: string;
  isDark: boolean;
  onChange(date: CalendarDate): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** A `dialog` view opens its own dialog and calls `onChange` on confirmation. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DatePickerProps>;
}

export interface CoreCapabilities {
  storage: StorageProvider;
  clock: Clock;
  network: NetworkMonitor;
  links: SystemLinks;
  system: SystemServices;
  datePicker: DatePicker;
}
