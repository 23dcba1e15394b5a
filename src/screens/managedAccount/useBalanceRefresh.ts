import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { managedAccountRecord } from '../../services/managedAccount/managedAccountRecord';
import { refreshRecord } from '../../services/records/recordQueries';
import type { SendProgress } from '../../services/submissions/FormSender';
import { isRefusalError } from '../../services/submissions/submissionApi';

/** Refreshes the balances after a refusal, since the form validated the transfer against them. */
export function useBalanceRefresh(progress: SendProgress): void {
  const account = useAccount();
  useEffect(() => {
    if (progress.status === 'failed' && isRefusalError(progress.error)) {
      void refreshRecord(account, managedAccountRecord);
    }
  }, [account, progress]);
}
