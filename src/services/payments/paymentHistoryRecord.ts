import type { PaymentMonthIndex } from '@bluewren/contract/payments';
import { ApiError } from '../api/ApiError';
import { defineRecord, type RecordDefinition, type SavedRecord } from '../records/recordDefinition';
import type { Account } from '../session/account';
import { downloadMissingMonths } from './downloadMonths';
import { getMonthCache } from './monthCache';

const STORAGE_KEY = 'payments:index';
const MAX_SYNC_ATTEMPTS = 3;

/** The server's latest index, whose months may not all be on the phone yet. */
const serverIndexRecord = defineRecord<PaymentMonthIndex>('/payments/months');

const latestSyncsByAccount = new WeakMap<Account, Promise<unknown>>();

async function syncHistory(
  account: Account,
  refresh: boolean,
): Promise<SavedRecord<PaymentMonthIndex>> {
  for (let attempt = 0; attempt < MAX_SYNC_ATTEMPTS; attempt += 1) {
    const record = await serverIndexRecord.fetchLatest(account, {
      refresh: refresh && attempt === 0,
    });
    if (await downloadMissingMonths(account, record.data)) {
      account.store.writeValue(STORAGE_KEY, record);
      getMonthCache(account.store).removeOtherMonths(record.data.items);
      return record;
    }
  }
  throw new ApiError('unavailable');
}

/** The index of the payment history. Every month that it lists is in the account's `MonthCache`. */
export const paymentHistoryRecord: RecordDefinition<PaymentMonthIndex> = {
  key: '/payments',
  readSaved: (account) => account.store.readValue(STORAGE_KEY),
  fetchLatest(account, { refresh }) {
    // Syncs run in sequence, because each one removes the months that its own index does not list.
    const startSync = (): Promise<SavedRecord<PaymentMonthIndex>> => syncHistory(account, refresh);
    const sync = Promise.resolve(latestSyncsByAccount.get(account)).then(startSync, startSync);
    latestSyncsByAccount.set(account, sync);
    return sync;
  },
};
