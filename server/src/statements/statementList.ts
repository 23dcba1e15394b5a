import { timestampSchema } from '@bluewren/contract/dates';
import { financialYearSchema } from '@bluewren/contract/financialYears';
import type { Letter } from '@bluewren/contract/letters';
import type { RecordList } from '@bluewren/contract/records';
import { statementKindSchema, type StatementRequest } from '@bluewren/contract/statements';
import Joi from 'joi';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import { createListSchema } from '../gateway/listSchema';
import { readLetters } from '../letters/letterList';
import { deriveLetterId } from '../letters/letterSource';
import { defineRecordSource, type RecordSource } from '../records/recordSource';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';

interface GatewayStatementRequest extends Omit<StatementRequest, 'letter'> {
  /** The gateway's id of the letter. */
  letterId: string | null;
}

const gatewayRequestSchema = Joi.object<GatewayStatementRequest>({
  id: Joi.string().required(),
  reference: Joi.string().required(),
  kind: statementKindSchema,
  financialYear: financialYearSchema.empty(null),
  requestedAt: timestampSchema.required(),
  status: Joi.string().valid('requested', 'issued').required(),
  letterId: Joi.string().allow(null).default(null),
});

export const statementSource: RecordSource<RecordList<GatewayStatementRequest>> =
  defineRecordSource('statement-requests', createListSchema(gatewayRequestSchema));

function joinLetters(
  customer: Customer,
  requests: GatewayStatementRequest[],
  letters: Letter[],
): StatementRequest[] {
  return requests.map(({ letterId: agencyId, ...request }) => {
    const letterId = agencyId && deriveLetterId(customer.id, agencyId);
    return { ...request, letter: letters.find(({ id }) => id === letterId) ?? null };
  });
}

/** The customer's statement requests, newest first, each issued one with its letter. */
export async function readStatementRequests(
  context: ServerContext,
  customer: Customer,
  options: ReadOptions,
): Promise<RecordCopy<RecordList<StatementRequest>>> {
  const [requests, letters] = await Promise.all([
    context.records.readRecord(customer, statementSource, options),
    readLetters(context, customer, {}),
  ]);
  let items = joinLetters(customer, requests.data.items, letters.data.items);
  // The copy of the letters predates an issued statement when the agency's event was lost.
  if (items.some(({ status, letter }) => status === 'issued' && !letter)) {
    const latestLetters = await readLetters(context, customer, { refresh: true });
    items = joinLetters(customer, requests.data.items, latestLetters.data.items);
  }
  items.sort((first, second) => Date.parse(second.requestedAt) - Date.parse(first.requestedAt));
  return { ...requests, data: { ...requests.data, items } };
}
