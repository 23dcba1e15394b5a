import type { KeyValueStore } from '../../device/core';

/** JSON values in a key-value store. After `close`, reads are empty and writes are discarded. */
export class JsonStore {
  constructor(private store: KeyValueStore | null) {}

  readValue<Value>(key: string): Value | undefined {
    const json = this.store?.getString(key);
    return json === undefined ? undefined : JSON.parse(json);
  }

  writeValue(key: string, value: unknown): void {
    this.store?.set(key, JSON.stringify(value));
  }

  removeValue(key: string): void {
    this.store?.remove(key);
  }

  listKeys(prefix: string): string[] {
    return this.store?.getAllKeys().filter((key) => key.startsWith(prefix)) ?? [];
  }

  close(): void {
    this.store = null;
  }
}
