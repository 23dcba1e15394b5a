import {
  refreshSchema,
  registrationSchema,
  type RefreshRequest,
  type RegistrationRequest,
} from '@bluewren/contract/auth';
import type { ServerFeature } from '../feature';
import { createUnauthorizedError } from './authentication';
import { registerDevice } from './registration';
import { hashToken, issueTokens } from './tokens';

export const authFeature: ServerFeature = {
  registerRoutes(app, context) {
    const config = { isPublic: true };

    app.post<{ Body: RegistrationRequest }>(
      '/auth/register',
      { config, schema: { summary: 'Register a phone', body: registrationSchema } },
      (request) => registerDevice(context, request.body),
    );

    app.post<{ Body: RefreshRequest }>(
      '/auth/refresh',
      { config, schema: { summary: 'Rotate the tokens', body: refreshSchema } },
      async (request) => {
        const now = context.clock.getTime();
        const { tokens, columns } = issueTokens(now);
        await context.database
          .updateTable('devices')
          .set(columns)
          .where('refresh_token_hash', '=', hashToken(request.body.refreshToken))
          .where('expires_at', '>', now)
          .returning('id')
          .executeTakeFirstOrThrow(createUnauthorizedError);
        return tokens;
      },
    );

    app.post<{ Body: RefreshRequest }>(
      '/auth/sign-out',
      { config, schema: { summary: 'Sign this phone out', body: refreshSchema } },
      async (request, reply) => {
        await context.database
          .deleteFrom('devices')
          .where('refresh_token_hash', '=', hashToken(request.body.refreshToken))
          .execute();
        return reply.status(204).send();
      },
    );
  },
};
