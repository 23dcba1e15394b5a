import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { sendReadMarks } from '../../services/letters/readMarks';

/** Sends the marks of letters that were read offline: at launch and on reconnection. */
export function LetterEffects(): null {
  const account = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      void sendReadMarks(account);
    }
  }, [account, isOnline]);
  return null;
}
