import { MAX_FILE_BYTES, type StoredFile } from '@bluewren/contract/files';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import { hasPdfHeader } from '../files/fileContent';
import { findOwnedFile, insertFile } from '../files/fileStore';
import { GatewayFailure } from '../gateway/errors';
import { getGatewayPath, type LetterCopy } from './letterSource';

/** Returns the letter's PDF in the file store, fetching it from the gateway on first use. */
export async function ensureLetterFile(
  context: ServerContext,
  customer: Customer,
  letter: LetterCopy,
): Promise<StoredFile> {
  const storedFile = await findOwnedFile(context.database, customer.id, letter.id);
  if (storedFile) {
    return storedFile;
  }
  const path = `${getGatewayPath(letter)}/pdf`;
  const bytes = await context.gateway.requestBytes({ crn: customer.crn, path });
  if (!hasPdfHeader(bytes) || bytes.length > MAX_FILE_BYTES) {
    const detail = `${path} returned ${bytes.length} bytes that are not a PDF within the size limit`;
    throw new GatewayFailure('invalidResponse', detail);
  }
  return context.database.transaction().execute((transaction) =>
    insertFile(context, transaction, {
      customerId: customer.id,
      fileKey: letter.id,
      attachedTo: 'letter',
      mime: 'application/pdf',
      bytes,
    }),
  );
}
