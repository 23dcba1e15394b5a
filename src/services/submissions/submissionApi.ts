import {
  IDEMPOTENCY_KEY_HEADER,
  isAcceptedReceipt,
  VOIDED_KEY_STATUS,
  type AcceptedReceipt,
  type SettleResponse,
} from '@bluewren/contract/submissions';
import { ApiError, hasErrorKind } from '../api/ApiError';
import { homeRecord } from '../records/homeRecord';
import type { RecordDefinition } from '../records/recordDefinition';
import { reloadRecords } from '../records/recordQueries';
import type { Account } from '../session/account';
import { receiptsRecord, saveReceipt } from './receiptsRecord';

export interface SubmissionTarget {
  path: string;
  /** Reloaded, with Receipts and Home, as soon as a reference arrives. */
  affectedRecords: RecordDefinition<unknown>[];
}

export interface KeyedBody {
  /** Must be saved before the first send, and reused until the outcome is final. */
  idempotencyKey: string;
  body: unknown;
}

/** True when the key is void: nothing was submitted, and the body may be sent with a new key. */
export function isVoidedKeyError(error: unknown): boolean {
  return error instanceof ApiError && error.details.status === VOIDED_KEY_STATUS;
}

/** True when the server or the agency refused the submission, which is a final outcome. */
export function isRefusalError(error: unknown): boolean {
  return hasErrorKind(error, 'rejected', 'notFound');
}

function applyAcceptance(
  account: Account,
  target: SubmissionTarget,
  receipt: AcceptedReceipt,
): void {
  saveReceipt(account, receipt);
  const records = new Set([receiptsRecord, homeRecord, ...target.affectedRecords]);
  void reloadRecords(account, [...records]);
}

/** Sends one request. After any error but a refusal or a voided key, the outcome is unknown. */
export async function sendSubmission(
  account: Account,
  target: SubmissionTarget,
  { idempotencyKey, body }: KeyedBody,
): Promise<AcceptedReceipt> {
  const { body: receipt } = await account.api.sendRequest<AcceptedReceipt | null>({
    method: 'POST',
    path: target.path,
    headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
    body,
  });
  // A captive portal or a proxy can answer 200 with a body of its own.
  if (!receipt?.reference) {
    throw new ApiError('unavailable');
  }
  applyAcceptance(account, target, receipt);
  return receipt;
}

/** Makes the key's outcome final. Resolves with null if the agency did not accept it. */
export async function settleSubmission(
  account: Account,
  target: SubmissionTarget,
  idempotencyKey: string,
): Promise<AcceptedReceipt | null> {
  const { body } = await account.api.sendRequest<SettleResponse>({
    method: 'POST',
    path: '/submissions/settle',
    headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
  });
  if (!isAcceptedReceipt(body.receipt)) {
    return null;
  }
  applyAcceptance(account, target, body.receipt);
  return body.receipt;
}
