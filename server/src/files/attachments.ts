import type { Database } from '../database/connection';
import { createNotFoundError, HttpError } from '../http/HttpError';
import type { AttachmentKind } from './tables';
import { isUuid } from './uuid';

/**
 * Exempts the files from the clean-up job. Throws a 404 unless the customer owns them all. A file
 * has one kind of attachment, so that deleting a vault item cannot delete a letter or a sent page.
 */
export async function attachFiles(
  transaction: Database,
  customerId: string,
  fileKeys: string[],
  kind: AttachmentKind,
): Promise<void> {
  if (fileKeys.length === 0) {
    return;
  }
  if (!fileKeys.every(isUuid)) {
    throw createNotFoundError();
  }
  const rows = await transaction
    .updateTable('files')
    .set((builder) => ({ attached_to: builder.fn.coalesce('attached_to', builder.val(kind)) }))
    .where('customer_id', '=', customerId)
    .where('key', 'in', fileKeys)
    .returning('attached_to')
    .execute();
  if (rows.length < new Set(fileKeys).size) {
    throw createNotFoundError();
  }
  if (rows.some((row) => row.attached_to !== kind)) {
    throw new HttpError(422, 'That file is already in use. Add it again as a new file.');
  }
}

/** Makes files that were attached as `kind` subject to the clean-up job again. */
export async function detachFiles(
  transaction: Database,
  customerId: string,
  fileKeys: string[],
  kind: AttachmentKind,
): Promise<void> {
  if (fileKeys.length === 0) {
    return;
  }
  await transaction
    .updateTable('files')
    .set({ attached_to: null })
    .where('customer_id', '=', customerId)
    .where('key', 'in', fileKeys)
    .where('attached_to', '=', kind)
    .execute();
}

/** The total size of the customer's files that are attached as `kind`, or unattached for null. */
export async function sumFileBytes(
  database: Database,
  customerId: string,
  kind: AttachmentKind | null,
): Promise<number> {
  const { totalBytes } = await database
    .selectFrom('files')
    .select((builder) => builder.fn.sum<number | null>('size_bytes').as('totalBytes'))
    .where('customer_id', '=', customerId)
    .where('attached_to', 'is not distinct from', kind)
    .executeTakeFirstOrThrow();
  return totalBytes ?? 0;
}
