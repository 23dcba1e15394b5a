import {
  IDEMPOTENCY_KEY_HEADER,
  idempotencyKeySchema,
  VOIDED_KEY_STATUS,
  type Receipt,
} from '@bluewren/contract/submissions';
import { formatMessage } from '@bluewren/contract/validation/messages';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { GatewayRejection } from '../gateway/errors';
import { HttpError } from '../http/HttpError';
import type { AnySubmissionDefinition, SubmissionRequest } from './definition';
import { addDefinition } from './definitionRegistry';
import { postSubmission, requestSettlement, type Outcome } from './gatewayProtocol';
import { runWithLease } from './lease';
import { openSubmission } from './openSubmission';
import { saveOutcome } from './settlement';
import type { SubmissionRow } from './tables';
import { toReceipt } from './toReceipt';

export interface SubmissionHeaders {
  [IDEMPOTENCY_KEY_HEADER]: string;
}

export const submissionHeadersSchema: Joi.ObjectSchema<SubmissionHeaders> = Joi.object({
  [IDEMPOTENCY_KEY_HEADER]: idempotencyKeySchema,
}).unknown();

async function sendToGateway(
  definition: AnySubmissionDefinition,
  request: SubmissionRequest<unknown>,
): Promise<Outcome> {
  const { context, customer, idempotencyKey } = request;
  const { crn } = customer;
  let body: unknown;
  try {
    body = (await definition.createGatewayBody?.(request)) ?? request.body;
  } catch (error) {
    if (!(error instanceof GatewayRejection || error instanceof HttpError)) {
      throw error;
    }
    // The refusal is final only if no earlier send of this key was accepted.
    const outcome = await requestSettlement(context.gateway, crn, idempotencyKey);
    return outcome.state === 'voided' ? { state: 'rejected', reason: error.reason } : outcome;
  }
  const path = definition.gatewayPath;
  return postSubmission(context.gateway, { crn, path, idempotencyKey, body });
}

async function processSubmission(
  definition: AnySubmissionDefinition,
  request: SubmissionRequest<unknown>,
): Promise<SubmissionRow> {
  const { context, customer } = request;
  const row = await openSubmission(definition, request);
  if (row.state !== 'unsettled') {
    return row;
  }
  return runWithLease(context, row.id, async () =>
    saveOutcome(context, customer, row.id, await sendToGateway(definition, request)),
  );
}

/** Registers `POST definition.url`, which reaches the agency at most once for each key. */
export function registerSubmissionRoute(
  app: FastifyInstance,
  context: ServerContext,
  definition: AnySubmissionDefinition,
): void {
  addDefinition(context, definition);
  const { url, description, schema } = definition;
  app.post<{ Headers: SubmissionHeaders }>(
    url,
    { schema: { summary: description, headers: submissionHeadersSchema, body: schema } },
    async ({ customer, headers, body }): Promise<Receipt> => {
      const idempotencyKey = headers[IDEMPOTENCY_KEY_HEADER];
      const row = await processSubmission(definition, { context, customer, idempotencyKey, body });
      if (row.state === 'voided') {
        throw new HttpError(VOIDED_KEY_STATUS, formatMessage('idempotencyKey.voided'));
      }
      if (row.reason !== null) {
        throw new HttpError(422, row.reason);
      }
      return toReceipt(row);
    },
  );
}
