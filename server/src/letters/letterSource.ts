import { hash } from 'node:crypto';
import { timestampSchema } from '@bluewren/contract/dates';
import type { Letter } from '@bluewren/contract/letters';
import type { RecordList } from '@bluewren/contract/records';
import { createTextSchema } from '@bluewren/contract/text';
import Joi from 'joi';
import { createListSchema } from '../gateway/listSchema';
import type { RecordSource } from '../records/recordSource';

type GatewayLetter = Omit<Letter, 'fileKey'>;

export interface LetterCopy extends GatewayLetter {
  /** The gateway's id, which is unique only within one customer's letters. */
  agencyId: string;
}

const gatewayLetterSchema = Joi.object<GatewayLetter>({
  // The id becomes a URL path segment, where dot segments would be resolved.
  id: createTextSchema(200).invalid('.', '..').required(),
  subject: createTextSchema(1000).required(),
  issuedAt: timestampSchema.required(),
  read: Joi.boolean().default(false),
});

/** A stable version 8 UUID that differs between customers. It is also the letter's `fileKey`. */
export function deriveLetterId(customerId: string, agencyId: string): string {
  return hash('sha256', `${customerId}/${agencyId}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-a$4-$5',
  );
}

export function getGatewayPath({ agencyId }: LetterCopy): string {
  return `/letters/${encodeURIComponent(agencyId)}`;
}

export const letterSource: RecordSource<RecordList<LetterCopy>, RecordList<GatewayLetter>> = {
  resource: 'letters',
  responseSchema: createListSchema(gatewayLetterSchema),
  createCopy: async ({ items, skippedCount }, _transaction, customerId) => ({
    items: items
      .map((item) => ({ ...item, id: deriveLetterId(customerId, item.id), agencyId: item.id }))
      .sort((first, second) => Date.parse(second.issuedAt) - Date.parse(first.issuedAt)),
    skippedCount,
  }),
};
