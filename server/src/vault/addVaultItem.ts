import {
  MAX_VAULT_BYTES,
  MAX_VAULT_MEGABYTES,
  type NewVaultItem,
  type VaultItem,
} from '@bluewren/contract/vault';
import { formatMessage } from '@bluewren/contract/validation/messages';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { Database } from '../database/connection';
import { attachFile, sumFileBytes } from '../files/attachments';
import { getOwnedFile, insertFile, readFileBytes } from '../files/fileStore';
import { HttpError } from '../http/HttpError';
import { ensureLetterFile } from '../letters/letterFile';
import { findOwnedLetter, getOwnedLetter } from '../letters/letterList';
import type { LetterCopy } from '../letters/letterSource';
import { lockCustomer } from '../submissions/customerLock';
import { getVaultItem, listVaultItems } from './vaultItems';

interface ItemInsertion {
  title: string;
  sizeBytes: number;
  /** Identifies the item that an earlier, identical request created. */
  origin: { file_key: string } | { letter_id: string };
  /** Attaches the item's file to the vault, and returns its key. */
  prepareFile(transaction: Database): Promise<string>;
}

/** The customer's lock makes the duplicate check and the size limit hold for concurrent requests. */
function insertItemOnce(
  { database, clock }: ServerContext,
  customer: Customer,
  { title, sizeBytes, origin, prepareFile }: ItemInsertion,
): Promise<VaultItem> {
  return database.transaction().execute(async (transaction) => {
    await lockCustomer(transaction, customer.id);
    const [existingItem] = await listVaultItems(transaction, customer.id, origin);
    if (existingItem) {
      return existingItem;
    }
    if ((await sumFileBytes(transaction, customer.id, 'vault')) + sizeBytes > MAX_VAULT_BYTES) {
      throw new HttpError(413, formatMessage('vault.full', { limit: MAX_VAULT_MEGABYTES }));
    }
    const { id } = await transaction
      .insertInto('vault_items')
      .values({
        ...origin,
        file_key: await prepareFile(transaction),
        customer_id: customer.id,
        title,
        created_at: clock.getTime(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return getVaultItem(transaction, customer.id, id);
  });
}

/** The item gets its own copy of the PDF, so deleting it leaves the letter intact. */
async function addLetterCopy(
  context: ServerContext,
  customer: Customer,
  letter: LetterCopy,
  title = letter.subject,
): Promise<VaultItem> {
  const letterFile = await ensureLetterFile(context, customer, letter);
  const bytes = await readFileBytes(context, letterFile);
  return insertItemOnce(context, customer, {
    title,
    sizeBytes: bytes.length,
    origin: { letter_id: letter.id },
    async prepareFile(transaction) {
      const copy = await insertFile(context, transaction, {
        customerId: customer.id,
        attachedTo: 'vault',
        mime: letterFile.mime,
        bytes,
      });
      return copy.fileKey;
    },
  });
}

/** Adds an uploaded file or a letter. Repeating a request returns the item that it first created. */
export async function addVaultItem(
  context: ServerContext,
  customer: Customer,
  newItem: NewVaultItem,
): Promise<VaultItem> {
  if ('letterId' in newItem) {
    const letter = await getOwnedLetter(context, customer, newItem.letterId);
    return addLetterCopy(context, customer, letter);
  }
  const { fileKey, title } = newItem;
  const letter = await findOwnedLetter(context, customer, fileKey);
  if (letter) {
    return addLetterCopy(context, customer, letter, title);
  }
  const file = await getOwnedFile(context.database, customer.id, fileKey);
  return insertItemOnce(context, customer, {
    title,
    sizeBytes: file.sizeBytes,
    origin: { file_key: fileKey },
    async prepareFile(transaction) {
      await attachFile(transaction, file, 'vault');
      return fileKey;
    },
  });
}
