import type { Timestamp } from '@bluewren/contract/dates';
import type { Receipt } from '@bluewren/contract/submissions';
import type { Account } from '../session/account';
import type { KeyedBody } from './submissionApi';

/** A send whose outcome this phone does not know. */
export interface Attempt<Draft> extends KeyedBody {
  startedAt: Timestamp;
  /** What the form needs to restore itself after a restart. */
  draft: Draft;
}

const KEY_PREFIX = 'submissionAttempt:';

export function readAttempt<Draft>(account: Account, formId: string): Attempt<Draft> | undefined {
  return account.store.readValue(KEY_PREFIX + formId);
}

export function saveAttempt(account: Account, formId: string, attempt: Attempt<unknown>): void {
  account.store.writeValue(KEY_PREFIX + formId, attempt);
}

export function removeAttempt(account: Account, formId: string): void {
  account.store.removeValue(KEY_PREFIX + formId);
}

/** Removes the attempts that `receipts` show as accepted, so that their forms start empty again. */
export function removeAcceptedAttempts(account: Account, receipts: Receipt[]): void {
  for (const storageKey of account.store.listKeys(KEY_PREFIX)) {
    const attempt = account.store.readValue<Attempt<unknown>>(storageKey);
    if (receipts.some(({ id, reference }) => id === attempt?.idempotencyKey && reference)) {
      account.store.removeValue(storageKey);
    }
  }
}
