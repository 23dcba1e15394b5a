import type { StoredFile } from '@bluewren/contract/files';
import type { Database } from '../database/connection';
import { createNotFoundError, HttpError } from '../http/HttpError';
import type { AttachmentKind } from './tables';

/**
 * Exempts the file from the clean-up job. Throws a 422 when it is attached as another `kind`, so
 * that deleting a vault item cannot delete a sent page.
 */
export async function attachFile(
  transaction: Database,
  { fileKey }: StoredFile,
  kind: AttachmentKind,
): Promise<void> {
  const row = await transaction
    .updateTable('files')
    .set((builder) => ({ attached_to: builder.fn.coalesce('attached_to', builder.val(kind)) }))
    .where('key', '=', fileKey)
    .returning('attached_to')
    .executeTakeFirstOrThrow(createNotFoundError);
  if (row.attached_to !== kind) {
    throw new HttpError(422, 'That file is already in use. Add it again as a new file.');
  }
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
