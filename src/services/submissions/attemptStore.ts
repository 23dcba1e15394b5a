import type { Timestamp } from '@bluewren/contract/dates';
import type { Receipt, ReceiptList } from '@bluewren/contract/submissions';
import type { SavedRecord } from '../records/recordDefinition';
import type { Account } from '../session/account';
import type { KeyedBody } from './submissionApi';

/** A send whose outcome this phone does not know. */
export interface Attempt<Draft> extends KeyedBody {
  startedAt: Timestamp;
  /** What the form needs to restore itself after a restart. */
  draft: Draft;
}

const KEY_PREFIX = 'submissionAttempt:';
/** After this long, a form that is sent again is a new submission and no longer a retry. */
const RETRY_WINDOW_MS = 7 * 24 * 60 * 60_000;

export function readAttempt<Draft>(account: Account, formId: string): Attempt<Draft> | undefined {
  return account.store.readValue(KEY_PREFIX + formId);
}

export function saveAttempt(account: Account, formId: string, attempt: Attempt<unknown>): void {
  account.store.writeValue(KEY_PREFIX + formId, attempt);
}

export function removeAttempt(account: Account, formId: string): void {
  account.store.removeValue(KEY_PREFIX + formId);
}

function removeAttempts(
  account: Account,
  shouldRemove: (attempt: Attempt<unknown>) => boolean,
): void {
  for (const storageKey of account.store.listKeys(KEY_PREFIX)) {
    const attempt = account.store.readValue<Attempt<unknown>>(storageKey);
    if (attempt && shouldRemove(attempt)) {
      account.store.removeValue(storageKey);
    }
  }
}

/** Removes the attempts whose references are in `receipts`, which the customer is now shown. */
export function removeAcceptedAttempts(account: Account, receipts: Receipt[]): void {
  removeAttempts(account, ({ idempotencyKey }) =>
    receipts.some(({ id, reference }) => id === idempotencyKey && reference !== null),
  );
}

/** Removes the attempts that were past the retry window, and not unsettled, at `savedAt`. */
export function removeExpiredAttempts(
  account: Account,
  { data, savedAt }: SavedRecord<ReceiptList>,
): void {
  removeAttempts(
    account,
    ({ idempotencyKey, startedAt }) =>
      Date.parse(savedAt) - Date.parse(startedAt) > RETRY_WINDOW_MS &&
      !data.items.some(({ id, status }) => id === idempotencyKey && status === 'checking'),
  );
}
