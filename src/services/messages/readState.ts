import type { Message } from '@bluewren/contract/messages';
import { hasErrorKind } from '../api/ApiError';
import { homeRecord } from '../records/homeRecord';
import { reloadRecords } from '../records/recordQueries';
import type { Account } from '../session/account';
import { messagesRecord } from './messagesRecord';

const PENDING_IDS_KEY = 'messages:pendingReadIds';

export const pendingReadIdsQueryKey: string[] = [PENDING_IDS_KEY];

/** The ids of messages that were read on this phone, which the server has yet to confirm. */
export function readPendingReadIds(account: Account): string[] {
  return account.store.readValue<string[]>(PENDING_IDS_KEY) ?? [];
}

function writePendingReadIds(account: Account, ids: string[]): void {
  account.store.writeValue(PENDING_IDS_KEY, ids);
  account.queryClient.setQueryData(pendingReadIdsQueryKey, ids);
}

export function applyPendingReads(messages: Message[], pendingReadIds: string[]): Message[] {
  return messages.map((message) =>
    pendingReadIds.includes(message.id) ? { ...message, read: true } : message,
  );
}

export function listUnreadIds(messages: Message[]): string[] {
  return messages.filter(({ read }) => !read).map(({ id }) => id);
}

/** Resolves with whether `messageId` needs no further request: it is marked, or was withdrawn. */
function sendReadMark({ api }: Account, messageId: string): Promise<boolean> {
  return api.sendRequest({ method: 'POST', path: `/messages/${messageId}/read` }).then(
    () => true,
    (error: unknown) => hasErrorKind(error, 'notFound'),
  );
}

/** Sends the pending reads in order, and stops at the first failure. The rest stay pending. */
export async function sendPendingReads(account: Account): Promise<void> {
  const settledIds: string[] = [];
  for (const id of readPendingReadIds(account)) {
    if (!(await sendReadMark(account, id))) {
      break;
    }
    settledIds.push(id);
  }
  if (settledIds.length > 0) {
    await reloadRecords(account, [messagesRecord, homeRecord]);
    const remainingIds = readPendingReadIds(account).filter((id) => !settledIds.includes(id));
    writePendingReadIds(account, remainingIds);
  }
}

/** Marks `messageIds` as read on this phone at once, also offline, and then tells the server. */
export function markMessagesRead(account: Account, messageIds: string[]): Promise<void> {
  writePendingReadIds(account, [...new Set([...readPendingReadIds(account), ...messageIds])]);
  return sendPendingReads(account);
}
