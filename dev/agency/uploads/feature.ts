import { hash } from 'node:crypto';
import { FILE_EXTENSIONS } from '@bluewren/contract/files';
import type { AgencyFeature } from '../feature';
import { getDocumentDigests, intakeJob, registerDocumentIntake } from './documentIntake';

export const uploadsFeature: AgencyFeature = {
  jobs: [intakeJob],
  registerRoutes(app, agency) {
    app.addContentTypeParser(
      Object.keys(FILE_EXTENSIONS),
      { parseAs: 'buffer' },
      (_request, bytes, done) => done(null, bytes),
    );

    app.put<{ Params: { documentId: string }; Body: Buffer }>(
      '/customers/:crn/documents/:documentId',
      async ({ family, params, body }, reply) => {
        getDocumentDigests(family)[params.documentId] = hash('sha256', body);
        return reply.status(204).send();
      },
    );

    registerDocumentIntake(app, agency, { path: '/document-uploads', referencePrefix: 'DOC' });
  },
};
