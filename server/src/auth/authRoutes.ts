import {
  refreshSchema,
  registrationSchema,
  signOutSchema,
  type RefreshRequest,
  type RegistrationRequest,
  type SignOutRequest,
} from '@bluewren/contract/auth';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerDevice } from './registration';
import { revokeDevice, rotateTokens } from './tokenRotation';
import { extractRevocationToken } from './tokens';

export function registerAuthRoutes(app: FastifyInstance, context: ServerContext): void {
  const config = { isPublic: true };

  app.post<{ Body: RegistrationRequest }>(
    '/auth/register',
    { config, schema: { summary: 'Register a phone', body: registrationSchema } },
    (request) => registerDevice(context, request.body, request.ip),
  );

  app.post<{ Body: RefreshRequest }>(
    '/auth/refresh',
    { config, schema: { summary: 'Rotate the tokens', body: refreshSchema } },
    (request) => rotateTokens(context, request.body.refreshToken),
  );

  app.post<{ Body: SignOutRequest }>(
    '/auth/sign-out',
    { config, schema: { summary: 'Sign this phone out', body: signOutSchema } },
    async ({ body }, reply) => {
      await revokeDevice(
        context.database,
        'refreshToken' in body ? extractRevocationToken(body.refreshToken) : body.revocationToken,
      );
      return reply.status(204).send();
    },
  );
}
