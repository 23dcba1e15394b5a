import {
  PUSH_TOKEN_HEADER,
  pushTokenRequestSchema,
  type PushTokenRequest,
} from '@bluewren/contract/push';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { listPushMessages } from './pushMessages';
import { findPushRecipient, savePushToken } from './pushTokens';

const pollQuerySchema = Joi.object({ after: Joi.number().integer().min(0).default(0) });

export function registerPushRoutes(app: FastifyInstance, context: ServerContext): void {
  app.put<{ Body: PushTokenRequest }>(
    '/push/token',
    { schema: { summary: 'Store this phone’s push token', body: pushTokenRequestSchema } },
    async (request, reply) => {
      await savePushToken(context, request.deviceId, request.body.pushToken);
      return reply.status(204).send();
    },
  );

  // The push token is the credential, so a background poll is one request and rotates no tokens.
  app.get<{ Querystring: { after: number } }>(
    '/push/messages',
    {
      config: { isPublic: true },
      schema: {
        summary: 'List new messages for the phone that the x-push-token header identifies',
        querystring: pollQuerySchema,
      },
    },
    async (request) => {
      const recipient = await findPushRecipient(
        context,
        String(request.headers[PUSH_TOKEN_HEADER]),
      );
      if (!recipient) {
        throw new HttpError(401, 'This phone is not registered for notifications.');
      }
      return listPushMessages(context, recipient, request.query.after);
    },
  );
}
