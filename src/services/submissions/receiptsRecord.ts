import type { Receipt, ReceiptList } from '@bluewren/contract/submissions';
import { defineRecord, type RecordDefinition, type SavedRecord } from '../records/recordDefinition';
import { getRecordQueryKey } from '../records/recordQueries';
import type { Account } from '../session/account';

/** Receipts that this phone has received but that the saved list does not have yet. */
const UNLISTED_RECEIPTS_KEY = 'receipts:unlisted';

const serverRecord = defineRecord<ReceiptList>('/receipts');

function readUnlistedReceipts(account: Account, listedReceipts: Receipt[]): Receipt[] {
  const receipts = account.store.readValue<Receipt[]>(UNLISTED_RECEIPTS_KEY) ?? [];
  return receipts.filter(({ id }) => !listedReceipts.some((listed) => listed.id === id));
}

function readSaved(account: Account): SavedRecord<ReceiptList> | undefined {
  const saved = serverRecord.readSaved(account);
  const listedReceipts = saved?.data.items ?? [];
  const unlistedReceipts = readUnlistedReceipts(account, listedReceipts);
  const sentAt = unlistedReceipts[0]?.sentAt;
  if (sentAt === undefined) {
    return saved;
  }
  const freshness = saved ?? { asAt: sentAt, savedAt: sentAt, isStale: false };
  return { ...freshness, data: { items: [...unlistedReceipts, ...listedReceipts] } };
}

/** True when a reference has arrived late, or the agency has changed a status. */
function hasAgencyUpdate(knownReceipts: Receipt[], latestReceipts: Receipt[]): boolean {
  const knownStatuses = new Map(knownReceipts.map(({ id, status }) => [id, status]));
  return latestReceipts.some(
    ({ id, status, reference }) => reference !== null && knownStatuses.get(id) !== status,
  );
}

/** Revalidates the records that are on screen now, and the others when they are next shown. */
function invalidateOtherRecords({ queryClient }: Account): void {
  const [recordScope, receiptsKey] = getRecordQueryKey(serverRecord);
  void queryClient.invalidateQueries({
    predicate: ({ queryKey: [scope, key] }) => scope === recordScope && key !== receiptsKey,
  });
}

export const receiptsRecord: RecordDefinition<ReceiptList> = {
  key: serverRecord.key,
  readSaved,
  async fetchLatest(account, options) {
    const knownReceipts = readSaved(account)?.data.items;
    const latest = await serverRecord.fetchLatest(account, options);
    if (knownReceipts && hasAgencyUpdate(knownReceipts, latest.data.items)) {
      invalidateOtherRecords(account);
    }
    const unlistedReceipts = readUnlistedReceipts(account, latest.data.items);
    account.store.writeValue(UNLISTED_RECEIPTS_KEY, unlistedReceipts);
    return { ...latest, data: { items: [...unlistedReceipts, ...latest.data.items] } };
  },
};

/** Keeps `receipt` readable even if the connection drops before the list is fetched again. */
export function saveReceipt(account: Account, receipt: Receipt): void {
  const otherReceipts = readUnlistedReceipts(account, [receipt]);
  account.store.writeValue(UNLISTED_RECEIPTS_KEY, [receipt, ...otherReceipts]);
  account.queryClient.setQueryData(getRecordQueryKey(receiptsRecord), readSaved(account));
}
