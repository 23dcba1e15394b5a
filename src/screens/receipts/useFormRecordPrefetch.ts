import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { prefetchRecord } from '../../services/records/recordQueries';
import type { Account } from '../../services/session/account';
import { advanceRecord } from '../advance/advanceRecord';
import { childCareRecord } from '../childCare/childCareRecord';
import { incomeEstimateRecord } from '../incomeEstimate/incomeEstimateRecord';
import { declarationsRecord } from '../taxDeclaration/declarationsRecord';

const formRecords = [advanceRecord, childCareRecord, incomeEstimateRecord, declarationsRecord];

/** Sequential, so that it leaves most of a weak connection to the visible screen. */
async function prefetchUnsavedRecords(account: Account): Promise<void> {
  for (const record of formRecords) {
    if (!record.readSaved(account)) {
      await prefetchRecord(account, record);
    }
  }
}

/** Fetches each form's record if it has never been saved, so that its screen opens offline. */
export function useFormRecordPrefetch(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      void prefetchUnsavedRecords(account);
    }
  }, [account, isOnline]);
}
