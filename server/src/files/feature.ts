import { Readable } from 'node:stream';
import { FILE_EXTENSIONS, fileKeySchema, MAX_FILE_BYTES } from '@bluewren/contract/files';
import multipart from '@fastify/multipart';
import Joi from 'joi';
import type { ServerFeature } from '../feature';
import { deleteUnattachedFilesJob } from './cleanUpJob';
import { deleteFile, getOwnedFile, readFileChunks } from './fileStore';
import { receiveUpload } from './receiveUpload';

interface FileRoute {
  Params: { fileKey: string };
}

const params = Joi.object({ fileKey: fileKeySchema.required() });

export const filesFeature: ServerFeature = {
  jobs: [deleteUnattachedFilesJob],
  async registerRoutes(app, context) {
    const { database } = context;
    await app.register(multipart, {
      limits: { fileSize: MAX_FILE_BYTES, parts: 10, fieldSize: 1024 },
      throwFileSizeLimit: false,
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
        const file = await getOwnedFile(database, customer.id, fileKey);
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
