import type { MonthDigest, Payment } from '@bluewren/contract/payments';
import type { JsonStore } from '../storage/JsonStore';

const KEY_PREFIX = 'payments:month:';

function getStorageKey({ month, digest }: MonthDigest): string {
  return `${KEY_PREFIX}${month}:${digest}`;
}

/**
 * The saved months of the payment history, each parsed on first use. A key includes the month's
 * digest, so an interrupted download leaves the previous history intact and can be resumed.
 */
export class MonthCache {
  private readonly parsedMonths = new Map<string, Payment[]>();

  constructor(private readonly store: JsonStore) {}

  /** The month's rows, newest first. */
  readMonth(monthDigest: MonthDigest): Payment[] {
    const key = getStorageKey(monthDigest);
    const payments = this.parsedMonths.get(key) ?? this.store.readValue<Payment[]>(key);
    if (payments) {
      this.parsedMonths.set(key, payments);
    }
    return payments ?? [];
  }

  writeMonth(monthDigest: MonthDigest, payments: Payment[]): void {
    this.store.writeValue(getStorageKey(monthDigest), payments);
  }

  listMissingMonths(monthDigests: MonthDigest[]): MonthDigest[] {
    const savedKeys = new Set(this.store.listKeys(KEY_PREFIX));
    return monthDigests.filter((monthDigest) => !savedKeys.has(getStorageKey(monthDigest)));
  }

  removeOtherMonths(retainedMonths: MonthDigest[]): void {
    const retainedKeys = new Set(retainedMonths.map(getStorageKey));
    for (const key of this.store.listKeys(KEY_PREFIX)) {
      if (!retainedKeys.has(key)) {
        this.store.removeValue(key);
        this.parsedMonths.delete(key);
      }
    }
  }
}

const cachesByStore = new WeakMap<JsonStore, MonthCache>();

export function getMonthCache(store: JsonStore): MonthCache {
  const cache = cachesByStore.get(store) ?? new MonthCache(store);
  cachesByStore.set(store, cache);
  return cache;
}
