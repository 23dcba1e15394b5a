import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import { concessionCardsRecord } from '../../services/cards/concessionCardsRecord';
import { managedAccountRecord } from '../../services/managedAccount/managedAccountRecord';
import { prefetchRecord } from '../../services/records/recordQueries';

/** Saves the Cards tab for offline use: at launch, on reconnection and on each new day. */
export function CardEffects(): null {
  const account = useAccount();
  const isOnline = useIsOnline();
  const today = useToday();
  useEffect(() => {
    if (isOnline) {
      void prefetchRecord(account, concessionCardsRecord);
      void prefetchRecord(account, managedAccountRecord);
    }
  }, [account, isOnline, today]);
  return null;
}
