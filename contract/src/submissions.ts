import Joi from 'joi';
import type { Timestamp } from './dates';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** HTTP status of a request whose key is void: nothing was submitted, and a new key is required. */
export const VOIDED_KEY_STATUS = 410;

export type SubmissionKind =
  | 'advance'
  | 'incomeEstimate'
  | 'childCareClaim'
  | 'taxDeclaration'
  | 'cardTransfer'
  | 'address'
  | 'accommodation'
  | 'contact'
  | 'bank'
  | 'statement'
  | 'documentUpload'
  | 'changeReport'
  | 'birthProof';

export const AGENCY_STATUSES = [
  'submitted',
  'requested',
  'received',
  'accepted',
  'approved',
  'assessed',
  'issued',
  'done',
  'declined',
  'rejected',
  'failed',
] as const;

/** The agency's progress with a submission to which it has given a reference. */
export type AgencyStatus = (typeof AGENCY_STATUSES)[number];

/** A receipt with one of the last three statuses has no reference. */
export type ReceiptStatus = AgencyStatus | 'checking' | 'notSent' | 'notAccepted';

export interface Receipt<Summary = unknown> {
  /** The idempotency key of the submission. */
  id: string;
  kind: SubmissionKind;
  sentAt: Timestamp;
  summary: Summary;
  status: ReceiptStatus;
  reference: string | null;
  /** The agency's explanation of `status`. */
  reason: string | null;
}

export type AcceptedReceipt<Summary = unknown> = Receipt<Summary> & { reference: string };

export interface ReceiptList {
  items: Receipt[];
}

export interface SettleResponse {
  /** Null when no request with the key reached the server. */
  receipt: Receipt | null;
}

export function isAcceptedReceipt(receipt: Receipt | null): receipt is AcceptedReceipt {
  return receipt !== null && receipt.reference !== null;
}

export const idempotencyKeySchema: Joi.StringSchema = Joi.string()
  .pattern(/^[\x20-\x7e]{1,255}$/)
  .required()
  .messages({
    'any.required': 'idempotencyKey.required',
    'string.empty': 'idempotencyKey.required',
    'string.pattern.base': 'idempotencyKey.invalid',
  });
