import type { VaultItem } from '@bluewren/contract/vault';
import type { Database } from '../database/connection';
import { isUuid } from '../files/uuid';
import { createNotFoundError } from '../http/HttpError';

interface ItemFilter {
  id?: string;
  file_key?: string;
  letter_id?: string;
}

/** The customer's items that match `filter`, newest first. */
export async function listVaultItems(
  database: Database,
  customerId: string,
  filter: ItemFilter = {},
): Promise<VaultItem[]> {
  const rows = await database
    .selectFrom('vault_items')
    .innerJoin('files', 'files.key', 'vault_items.file_key')
    .select([
      'id',
      'title',
      'file_key as fileKey',
      'mime',
      'size_bytes as sizeBytes',
      'letter_id as letterId',
      'vault_items.created_at as createdAt',
    ])
    .where((builder) => builder.and({ ...filter, 'vault_items.customer_id': customerId }))
    .orderBy('vault_items.created_at', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Throws a 404 when `id` is malformed, unknown or another customer's. */
export async function getVaultItem(
  database: Database,
  customerId: string,
  id: string,
): Promise<VaultItem> {
  const [item] = isUuid(id) ? await listVaultItems(database, customerId, { id }) : [];
  if (!item) {
    throw createNotFoundError();
  }
  return item;
}

export async function renameVaultItem(
  database: Database,
  item: VaultItem,
  title: string,
): Promise<VaultItem> {
  await database.updateTable('vault_items').set({ title }).where('id', '=', item.id).execute();
  return { ...item, title };
}
