import type { Message } from '@bluewren/contract/messages';
import { homeRecord } from '../records/homeRecord';
import { InboxRecord } from '../records/InboxRecord';
import { getRecordQueryKey, prefetchRecord } from '../records/recordQueries';
import type { Account } from '../session/account';

export const messagesRecord: InboxRecord<Message> = new InboxRecord(
  '/messages',
  'unreadMessageCount',
);

/** Refetches the records that a new message changes if they are mounted, and otherwise when used. */
export function invalidateMessageRecords({ queryClient }: Account): void {
  for (const definition of [homeRecord, messagesRecord]) {
    void queryClient.invalidateQueries({ queryKey: getRecordQueryKey(definition) });
  }
}

/** Looks `messageId` up in the list, which is fetched first if it is stale. */
export async function findMessage(
  account: Account,
  messageId: string,
): Promise<Message | undefined> {
  await prefetchRecord(account, messagesRecord);
  return messagesRecord.readSaved(account)?.data.items.find(({ id }) => id === messageId);
}
