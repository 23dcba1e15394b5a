import { Readable } from 'node:stream';
import {
  FILE_EXTENSIONS,
  fileKeySchema,
  MAX_FILE_BYTES,
  type StoredFile,
} from '@bluewren/contract/files';
import multipart from '@fastify/multipart';
import Joi from 'joi';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { ServerFeature } from '../feature';
import { ensureLetterFile } from '../letters/letterFile';
import { getOwnedLetter } from '../letters/letterList';
import { deleteUnattachedFilesJob } from './cleanUpJob';
import { deleteFile, findOwnedFile, getOwnedFile, readFileChunks } from './fileStore';
import { receiveUpload } from './receiveUpload';

interface FileRoute {
  Params: { fileKey: string };
}

const SOCKET_IDLE_TIMEOUT_MS = 120_000;

const params = Joi.object({ fileKey: fileKeySchema.required() });

/** A key that is not in the store may be that of a letter that has not been opened yet. */
async function resolveFile(
  context: ServerContext,
  customer: Customer,
  fileKey: string,
): Promise<StoredFile> {
  const storedFile = await findOwnedFile(context.database, customer.id, fileKey);
  return (
    storedFile ??
    ensureLetterFile(context, customer, await getOwnedLetter(context, customer, fileKey))
  );
}

export const filesFeature: ServerFeature = {
  jobs: [deleteUnattachedFilesJob],
  async registerRoutes(app, context) {
    const { database } = context;
    await app.register(multipart, {
      limits: { fileSize: MAX_FILE_BYTES, parts: 10, fieldSize: 1024 },
      throwFileSizeLimit: false,
    });

    // A phone that loses its signal never closes the connection, which would keep its spool file.
    app.addHook('onRequest', async (request) => {
      request.raw.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
    });

    app.post(
      '/files',
      { schema: { summary: 'Store a PDF, JPEG or PNG sent as the multipart field "file"' } },
      (request) => receiveUpload(context, request),
    );

    app.get<FileRoute>(
      '/files/:fileKey',
      { compress: false, schema: { summary: 'Download a file', params } },
      async ({ customer, params: { fileKey } }, reply) => {
        const file = await resolveFile(context, customer, fileKey);
        return reply
          .type(file.mime)
          .header('content-length', file.sizeBytes)
          .header(
            'content-disposition',
            `attachment; filename="file.${FILE_EXTENSIONS[file.mime]}"`,
          )
          .send(Readable.from(readFileChunks(context, file), { objectMode: false }));
      },
    );

    app.delete<FileRoute>(
      '/files/:fileKey',
      { schema: { summary: 'Delete a file', params } },
      async ({ customer, params: { fileKey } }, reply) => {
        await deleteFile(database, await getOwnedFile(database, customer.id, fileKey));
        return reply.status(204).send();
      },
    );
  },
};
