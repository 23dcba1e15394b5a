import { useEffect } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useIsOnline } from '../hooks/useIsOnline';
import { debtsRecord } from '../services/debts/debtsRecord';
import { detailsRecord } from '../services/details/detailsRecord';
import { lettersRecord } from '../services/letters/lettersRecord';
import { subscriptionRecord } from '../services/letters/subscription';
import { prefetchRecord } from '../services/records/recordQueries';
import type { Account } from '../services/session/account';
import { statementsRecord } from '../services/statements/statementsRecord';
import { advanceRecord } from '../screens/advance/advanceRecord';
import { childCareRecord } from '../screens/childCare/childCareRecord';
import { incomeEstimateRecord } from '../screens/incomeEstimate/incomeEstimateRecord';
import { declarationsRecord } from '../screens/taxDeclaration/declarationsRecord';

const prefetchedRecords = [
  advanceRecord,
  childCareRecord,
  incomeEstimateRecord,
  declarationsRecord,
  debtsRecord,
  detailsRecord,
  subscriptionRecord,
  lettersRecord,
  statementsRecord,
];

/** Sequential, so that it leaves most of a weak connection to the visible screen. */
async function prefetchUnsavedRecords(account: Account): Promise<void> {
  for (const record of prefetchedRecords) {
    if (!record.readSaved(account)) {
      await prefetchRecord(account, record);
    }
  }
}

/** Fetches each record if it has never been saved, so that its screen opens offline. */
export function useOfflinePrefetch(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      void prefetchUnsavedRecords(account);
    }
  }, [account, isOnline]);
}
