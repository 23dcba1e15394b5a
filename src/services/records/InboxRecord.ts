import type { RecordList } from '@bluewren/contract/records';
import { hasErrorKind } from '../api/ApiError';
import type { Account } from '../session/account';
import { homeRecord } from './homeRecord';
import { defineRecord, type RecordDefinition, type SavedRecord } from './recordDefinition';
import { getRecordQueryKey, reloadRecords } from './recordQueries';
import { updateSavedRecord } from './updateSavedRecord';

interface InboxItem {
  id: string;
  read: boolean;
}

/** Items that were read on this phone, by id. `sent` means that the server has the mark. */
type ReadMarks = Record<string, 'unsent' | 'sent'>;

export function listUnreadIds(items: InboxItem[]): string[] {
  return items.filter(({ read }) => !read).map(({ id }) => id);
}

/** The list at `GET key`, whose items can be marked as read offline. */
export class InboxRecord<Item extends InboxItem> implements RecordDefinition<RecordList<Item>> {
  private readonly serverRecord: RecordDefinition<RecordList<Item>>;

  constructor(
    readonly key: string,
    private readonly homeCountField: 'unreadLetterCount' | 'unreadMessageCount',
  ) {
    this.serverRecord = defineRecord(key);
  }

  readSaved(account: Account): SavedRecord<RecordList<Item>> | undefined {
    const saved = this.serverRecord.readSaved(account);
    return saved && this.applyMarks(account, saved);
  }

  async fetchLatest(
    account: Account,
    options: { refresh: boolean },
  ): Promise<SavedRecord<RecordList<Item>>> {
    return this.applyMarks(account, await this.serverRecord.fetchLatest(account, options));
  }

  /** Marks unread items as read on the phone at once, and on the server when it can be reached. */
  async markItemsRead(account: Account, unreadIds: string[]): Promise<void> {
    const marks = this.readMarks(account);
    const newIds = unreadIds.filter((id) => !Object.hasOwn(marks, id));
    if (newIds.length === 0) {
      return;
    }
    this.writeMarks(account, newIds, 'unsent');
    const queryKey = getRecordQueryKey(this);
    // Keeping the update time leaves a stale list due for revalidation.
    const updatedAt = account.queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    account.queryClient.setQueryData(queryKey, this.readSaved(account), { updatedAt });
    await updateSavedRecord(account, homeRecord, (home) => {
      const unreadCount = home[this.homeCountField];
      return {
        ...home,
        [this.homeCountField]: unreadCount && Math.max(unreadCount - newIds.length, 0),
      };
    });
    await this.sendReadMarks(account);
  }

  listUnsentIds(account: Account): string[] {
    const marks = this.readMarks(account);
    return Object.keys(marks).filter((id) => marks[id] === 'unsent');
  }

  /** Stops at the first failure, which leaves the remaining marks for the next call. */
  async sendReadMarks(account: Account): Promise<void> {
    const unsentIds = this.listUnsentIds(account);
    for (const id of unsentIds) {
      try {
        await account.api.sendRequest({ method: 'POST', path: `${this.key}/${id}/read` });
      } catch (error) {
        if (!hasErrorKind(error, 'notFound')) {
          return;
        }
      }
      this.writeMarks(account, [id], 'sent');
    }
    if (unsentIds.length > 0) {
      await reloadRecords(account, [homeRecord]);
    }
  }

  private applyMarks(
    account: Account,
    saved: SavedRecord<RecordList<Item>>,
  ): SavedRecord<RecordList<Item>> {
    const marks = this.readMarks(account);
    const items = saved.data.items.map((item) =>
      Object.hasOwn(marks, item.id) ? { ...item, read: true } : item,
    );
    return { ...saved, data: { ...saved.data, items } };
  }

  private readMarks(account: Account): ReadMarks {
    return account.store.readValue<ReadMarks>(`readMarks:${this.key}`) ?? {};
  }

  private writeMarks(account: Account, ids: string[], state: ReadMarks[string]): void {
    const newMarks = Object.fromEntries(ids.map((id) => [id, state]));
    account.store.writeValue(`readMarks:${this.key}`, { ...this.readMarks(account), ...newMarks });
  }
}
