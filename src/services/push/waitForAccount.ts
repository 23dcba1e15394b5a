import type { Account } from '../session/account';
import type { Session } from '../session/Session';

/** Resolves once the session has started: with the account, even while locked, or with null. */
export function waitForAccount({ store }: Session): Promise<Account | null> {
  return new Promise((resolve) => {
    const resolveIfStarted = (): void => {
      const { status, account } = store.getState();
      if (status !== 'starting') {
        unsubscribe();
        resolve(account);
      }
    };
    const unsubscribe = store.subscribe(resolveIfStarted);
    resolveIfStarted();
  });
}
