import { useCachedRecord } from '../../hooks/useCachedRecord';
import { messagesRecord } from '../../services/messages/messagesRecord';
import { applyPendingReads, listUnreadIds } from '../../services/messages/readState';
import { homeRecord } from '../../services/records/homeRecord';
import { usePendingReadIds } from '../messages/useMessages';

export function useUnreadCounts(): { letters: number; messages: number } {
  const home = useCachedRecord(homeRecord);
  const messageList = useCachedRecord(messagesRecord);
  const pendingReadIds = usePendingReadIds();
  const localCount = listUnreadIds(
    applyPendingReads(messageList?.items ?? [], pendingReadIds),
  ).length;
  // The server's count is out of date while it has yet to hear of a read.
  const serverCount = pendingReadIds.length === 0 ? home?.unreadMessageCount : null;
  return { letters: home?.unreadLetterCount ?? 0, messages: serverCount ?? localCount };
}
