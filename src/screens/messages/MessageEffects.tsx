import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useCachedRecord } from '../../hooks/useCachedRecord';
import { useIsOnline } from '../../hooks/useIsOnline';
import { messagesRecord } from '../../services/messages/messagesRecord';
import { listUnreadIds } from '../../services/records/InboxRecord';
import { prefetchNews } from '../../services/news/newsRecord';
import { homeRecord } from '../../services/records/homeRecord';
import type { RecordDefinition } from '../../services/records/recordDefinition';
import { createRecordQuery } from '../../services/records/recordQueries';
import type { Account } from '../../services/session/account';

/** Fetches a record however fresh it is, or joins a fetch of it that is in flight. */
function revalidateRecord(account: Account, definition: RecordDefinition<unknown>): void {
  void account.queryClient.prefetchQuery({
    ...createRecordQuery(account, definition),
    staleTime: 0,
  });
}

/** Keeps Home's summary and the saved list of messages consistent, and prefetches news. */
export function MessageEffects(): null {
  const account = useAccount();
  const isOnline = useIsOnline();
  const home = useCachedRecord(homeRecord);
  const messageList = useCachedRecord(messagesRecord);
  const homeUnreadCount = home?.unreadMessageCount;
  const reminderId = home?.reminder?.id;
  const listUnreadCount = messageList && listUnreadIds(messageList.items).length;

  useEffect(() => {
    if (isOnline) {
      void prefetchNews(account);
    }
  }, [account, isOnline]);

  useEffect(() => {
    if (isOnline && homeUnreadCount !== undefined) {
      revalidateRecord(account, messagesRecord);
    }
  }, [account, isOnline, homeUnreadCount, reminderId]);

  const revalidateHomeIfDifferent = useEffectEvent((unreadCount: number): void => {
    if (unreadCount !== homeUnreadCount) {
      revalidateRecord(account, homeRecord);
    }
  });
  useEffect(() => {
    if (listUnreadCount !== undefined) {
      revalidateHomeIfDifferent(listUnreadCount);
    }
  }, [listUnreadCount]);

  return null;
}
