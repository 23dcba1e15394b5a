import type { CalendarDate } from '@bluewren/contract/dates';
import type { Receipt, SubmissionKind } from '@bluewren/contract/submissions';
import type Joi from 'joi';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { Database } from '../database/connection';
import type { RecordCopy } from '../records/RecordStore';

export interface SubmissionRequest<Body> {
  context: ServerContext;
  customer: Customer;
  idempotencyKey: string;
  body: Body;
}

export interface RuleInput<Body, Summary, Data> extends SubmissionRequest<Body> {
  /** Holds the customer's lock, and inserts the row if the rules pass. Use it for every query. */
  transaction: Database;
  today: CalendarDate;
  /** The result of `readRecord`. */
  record: Data;
  /** Submissions of this kind that `record` may omit: unsettled, or accepted since its fetch. */
  pendingReceipts: Receipt<Summary>[];
}

export interface Acceptance<Summary> {
  context: ServerContext;
  transaction: Database;
  customer: Customer;
  idempotencyKey: string;
  reference: string;
  summary: Summary;
}

export interface SubmissionDefinition<Body, Summary, Data = undefined> {
  kind: SubmissionKind;
  url: string;
  /** The route's summary in the OpenAPI document. */
  description: string;
  schema: Joi.Schema<Body>;
  /** Relative to `/customers/{crn}`. */
  gatewayPath: string;
  /** Resources of the record copies that acceptance makes out of date. */
  invalidatedResources: string[];
  /** Reads what the rules need. It runs before the lock is taken, so it may call the gateway. */
  readRecord?(request: SubmissionRequest<Body>): Promise<RecordCopy<Data>>;
  /** Throws an `HttpError` to refuse a new submission. A repeated key skips it. */
  checkRules?(input: RuleInput<Body, Summary, Data>): void | Promise<void>;
  /** The only part of the request that is stored, and shown on its receipt. Mask secrets here. */
  createSummary(input: RuleInput<Body, Summary, Data>): Summary | Promise<Summary>;
  /** Runs before each send, outside any transaction. By default the gateway receives `body`. */
  createGatewayBody?(request: SubmissionRequest<Body>): Promise<unknown>;
  /** Runs exactly once, in the transaction that records acceptance, in whichever process does so. */
  onAccepted?(acceptance: Acceptance<Summary>): Promise<void>;
}

export type AnySubmissionDefinition = SubmissionDefinition<unknown, unknown, unknown>;
