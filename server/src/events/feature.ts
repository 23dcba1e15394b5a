import type { ServerFeature } from '../feature';
import { HttpError } from '../http/HttpError';
import { deleteExpiredEventIdsJob } from './eventIds';
import { agencyEventSchema, type AgencyEvent } from './eventSchema';
import { processEvent } from './processEvent';
import { verifyEventSignature } from './signature';

function parseJsonBody(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new HttpError(400, 'The body is not valid JSON.');
  }
}

export const eventsFeature: ServerFeature = {
  jobs: [deleteExpiredEventIdsJob],
  registerRoutes(app, context) {
    // The signature covers the exact bytes, so the body is parsed only after it is verified.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
      done(null, body);
    });
    app.addHook('preValidation', async (request) => {
      const body = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
      verifyEventSignature(context, request.headers, body);
      request.body = parseJsonBody(body);
    });

    app.post<{ Body: AgencyEvent }>(
      '/agency/events',
      {
        config: { isPublic: true },
        schema: { summary: 'Receive a signed event from the agency', body: agencyEventSchema },
      },
      async (request, reply) => {
        await processEvent(context, request.body);
        return reply.status(204).send();
      },
    );
  },
};
