import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { lettersRecord } from '../../services/letters/lettersRecord';
import { messagesRecord } from '../../services/messages/messagesRecord';

/** Sends the marks of letters and messages that were read offline: at launch and on reconnection. */
export function InboxEffects(): null {
  const account = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      void lettersRecord.sendReadMarks(account);
      void messagesRecord.sendReadMarks(account);
    }
  }, [account, isOnline]);
  return null;
}
