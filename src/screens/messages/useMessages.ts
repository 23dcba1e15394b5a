import type { Message } from '@bluewren/contract/messages';
import type { RecordList } from '@bluewren/contract/records';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useRecord, type RecordState } from '../../hooks/useRecord';
import { useDevice } from '../../hooks/useServices';
import { messagesRecord } from '../../services/messages/messagesRecord';
import {
  applyPendingReads,
  markMessagesRead,
  pendingReadIdsQueryKey,
  readPendingReadIds,
} from '../../services/messages/readState';

interface MessagesState {
  record: RecordState<RecordList<Message>>;
  /** The record's messages, with the reads that the server has yet to confirm. */
  messages: Message[];
}

export function usePendingReadIds(): string[] {
  const account = useAccount();
  const { data } = useQuery<string[]>({
    queryKey: pendingReadIdsQueryKey,
    queryFn: skipToken,
    initialData: () => readPendingReadIds(account),
  });
  return data ?? [];
}

export function useMessages(): MessagesState {
  const record = useRecord(messagesRecord);
  const pendingReadIds = usePendingReadIds();
  const messages = useMemo(
    () => applyPendingReads(record.data?.items ?? [], pendingReadIds),
    [record.data, pendingReadIds],
  );
  return { record, messages };
}

/** Returns a function that marks messages as read and removes their notifications. */
export function useMarkRead(): (messageIds: string[]) => void {
  const account = useAccount();
  const { notifications } = useDevice();
  return useCallback(
    (messageIds) => {
      void markMessagesRead(account, messageIds);
      messageIds.forEach((id) => void notifications.cancelNotification(id));
    },
    [account, notifications],
  );
}
