import { randomUUID } from 'node:crypto';
import type { FileMime, StoredFile } from '@bluewren/contract/files';
import type { ServerDependencies } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/HttpError';
import { decryptBytes, encryptBytes } from './encryption';
import type { AttachmentKind } from './tables';
import { isUuid } from './uuid';

type FileStoreContext = Pick<ServerDependencies, 'database' | 'settings' | 'clock'>;

export interface FileContent {
  bytes: Buffer;
  mime: FileMime;
}

interface NewFile extends FileContent {
  customerId: string;
  fileKey?: string;
  attachedTo?: AttachmentKind;
}

/** Files are stored in chunks so that a slow download holds one chunk in memory, not the file. */
const CHUNK_BYTES = 512 * 1024;

function getEncryptionKey({ settings }: FileStoreContext): Buffer {
  return Buffer.from(settings.FILE_ENCRYPTION_KEY, 'hex');
}

/** Encrypts and inserts a file within `transaction`. An existing `fileKey` is left unchanged. */
export async function insertFile(
  context: FileStoreContext,
  transaction: Database,
  { customerId, bytes, mime, attachedTo, fileKey = randomUUID() }: NewFile,
): Promise<StoredFile> {
  const insertedRow = await transaction
    .insertInto('files')
    .values({
      key: fileKey,
      customer_id: customerId,
      mime,
      size_bytes: bytes.length,
      attached_to: attachedTo,
      created_at: context.clock.getTime(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (!insertedRow) {
    return getOwnedFile(transaction, customerId, fileKey);
  }
  for (let index = 0; index * CHUNK_BYTES < bytes.length; index += 1) {
    const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    const ciphertext = encryptBytes(getEncryptionKey(context), chunk, `${fileKey}/${index}`);
    await transaction
      .insertInto('file_chunks')
      .values({ file_key: fileKey, chunk_index: index, ciphertext })
      .execute();
  }
  return { fileKey, mime, sizeBytes: bytes.length };
}

export async function findOwnedFile(
  database: Database,
  customerId: string,
  fileKey: string,
): Promise<StoredFile | undefined> {
  if (!isUuid(fileKey)) {
    return undefined;
  }
  return database
    .selectFrom('files')
    .select(['key as fileKey', 'mime', 'size_bytes as sizeBytes'])
    .where('customer_id', '=', customerId)
    .where('key', '=', fileKey)
    .executeTakeFirst();
}

/** Throws a 404 when `fileKey` is malformed, unknown or another customer's. */
export async function getOwnedFile(
  database: Database,
  customerId: string,
  fileKey: string,
): Promise<StoredFile> {
  const file = await findOwnedFile(database, customerId, fileKey);
  if (!file) {
    throw createNotFoundError();
  }
  return file;
}

/** Yields the decrypted chunks of `file`, holding no database connection between them. */
export async function* readFileChunks(
  context: FileStoreContext,
  { fileKey, sizeBytes }: StoredFile,
): AsyncGenerator<Buffer> {
  for (let index = 0; index * CHUNK_BYTES < sizeBytes; index += 1) {
    const { ciphertext } = await context.database
      .selectFrom('file_chunks')
      .select('ciphertext')
      .where('file_key', '=', fileKey)
      .where('chunk_index', '=', index)
      .executeTakeFirstOrThrow(createNotFoundError);
    yield decryptBytes(getEncryptionKey(context), ciphertext, `${fileKey}/${index}`);
  }
}

export async function readFileBytes(context: FileStoreContext, file: StoredFile): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of readFileChunks(context, file)) {
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Deletes the file, its chunks and any vault item that holds it, in one statement. */
export async function deleteFile(database: Database, { fileKey }: StoredFile): Promise<void> {
  await database.deleteFrom('files').where('key', '=', fileKey).execute();
}
