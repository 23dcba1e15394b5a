import { MAX_FILE_BYTES, MEGABYTE, type StoredFile } from '@bluewren/contract/files';
import { formatMessage } from '@bluewren/contract/validation/messages';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { sumFileBytes } from './attachments';
import { UNATTACHED_RETENTION_DAYS } from './cleanUpJob';
import { prepareFileContent } from './fileContent';
import { insertFile } from './fileStore';
import { SpoolFile } from './SpoolFile';

const MAX_UNATTACHED_BYTES = 1000 * MEGABYTE;
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** Bounds memory: only this many uploads are in memory at once, however many are arriving. */
const limitProcessing = pLimit(2);

function createTooLargeError(): HttpError {
  return new HttpError(413, formatMessage('file.tooLarge', { limit: MAX_FILE_BYTES / MEGABYTE }));
}

function createMalformedError(): HttpError {
  return new HttpError(400, 'Send one complete file in the multipart field "file".');
}

async function checkLimits({ database }: ServerContext, request: FastifyRequest): Promise<void> {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }
  if ((await sumFileBytes(database, request.customer.id, null)) >= MAX_UNATTACHED_BYTES) {
    throw new HttpError(
      413,
      `You have reached the ${MAX_UNATTACHED_BYTES / MEGABYTE} MB limit for files that were ` +
        `never sent. They are cleared after ${UNATTACHED_RETENTION_DAYS} days.`,
    );
  }
}

async function spoolFilePart(request: FastifyRequest, spoolFile: SpoolFile): Promise<void> {
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file') {
    throw createMalformedError();
  }
  await spoolFile.writeStream(part.file).catch((error: NodeJS.ErrnoException) => {
    // An error without a system call comes from the request body, not from the disk.
    throw error.syscall ? error : createMalformedError();
  });
  if (part.file.truncated) {
    throw createTooLargeError();
  }
}

/** Stores the request's multipart field `file` as an unattached file of the customer. */
export async function receiveUpload(
  context: ServerContext,
  request: FastifyRequest,
): Promise<StoredFile> {
  await checkLimits(context, request);
  const spoolFile = new SpoolFile();
  try {
    await spoolFilePart(request, spoolFile);
    return await limitProcessing(async () => {
      const content = await prepareFileContent(await spoolFile.readBytes());
      const newFile = { ...content, customerId: request.customer.id };
      return context.database
        .transaction()
        .execute((transaction) => insertFile(context, transaction, newFile));
    });
  } finally {
    await spoolFile.deleteFile();
  }
}
