import { useCallback } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useServices';
import { messagesRecord } from '../../services/messages/messagesRecord';

/** Returns a function that marks messages as read and removes their notifications. */
export function useMarkRead(): (messageIds: string[]) => void {
  const account = useAccount();
  const { notifications } = useDevice();
  return useCallback(
    (messageIds) => {
      void messagesRecord.markItemsRead(account, messageIds);
      messageIds.forEach((id) => void notifications.cancelNotification(id));
    },
    [account, notifications],
  );
}
