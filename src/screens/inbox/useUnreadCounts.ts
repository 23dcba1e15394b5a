import { useCachedRecord } from '../../hooks/useCachedRecord';
import { messagesRecord } from '../../services/messages/messagesRecord';
import { homeRecord } from '../../services/records/homeRecord';
import { listUnreadIds } from '../../services/records/InboxRecord';

export function useUnreadCounts(): { letters: number; messages: number } {
  const home = useCachedRecord(homeRecord);
  const savedMessages = useCachedRecord(messagesRecord)?.items ?? [];
  return {
    letters: home?.unreadLetterCount ?? 0,
    messages: home?.unreadMessageCount ?? listUnreadIds(savedMessages).length,
  };
}
