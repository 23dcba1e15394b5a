import type { Letter } from '@bluewren/contract/letters';
import type { RecordList } from '@bluewren/contract/records';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import { createNotFoundError } from '../http/HttpError';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';
import { letterSource, type LetterCopy } from './letterSource';
import { listReadLetterIds } from './readMarks';

/** The customer's letters, newest first. One is read if the agency or this server says so. */
export async function readLetters(
  { records, database }: ServerContext,
  customer: Customer,
  options: ReadOptions,
): Promise<RecordCopy<RecordList<Letter>>> {
  const [copy, readIds] = await Promise.all([
    records.readRecord(customer, letterSource, options),
    listReadLetterIds(database, customer.id),
  ]);
  const items = copy.data.items.map(({ id, subject, issuedAt, read }) => ({
    id,
    fileKey: id,
    subject,
    issuedAt,
    read: read || readIds.has(id),
  }));
  return { ...copy, data: { ...copy.data, items } };
}

/** Searches the stored copy without calling the gateway: every id that a client has came from it. */
export async function findOwnedLetter(
  { database }: ServerContext,
  customer: Customer,
  letterId: string,
): Promise<LetterCopy | undefined> {
  const row = await database
    .selectFrom('record_copies')
    .select('body')
    .where('customer_id', '=', customer.id)
    .where('resource', '=', letterSource.resource)
    .executeTakeFirst();
  const letters = row?.body as RecordList<LetterCopy> | null | undefined;
  return letters?.items.find(({ id }) => id === letterId);
}

/** Throws a 404 when `letterId` is malformed, unknown or another customer's. */
export async function getOwnedLetter(
  context: ServerContext,
  customer: Customer,
  letterId: string,
): Promise<LetterCopy> {
  const letter = await findOwnedLetter(context, customer, letterId);
  if (!letter) {
    throw createNotFoundError();
  }
  return letter;
}
