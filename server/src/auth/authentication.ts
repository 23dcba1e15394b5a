import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import { HttpError } from '../http/HttpError';
import { hashToken } from './tokens';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts the route from the session token check. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    customer: Customer;
    deviceId: string;
  }
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'You are not signed in.');
}

/** Requires a valid session token on every route that is not marked `isPublic`. */
export function registerAuthentication(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('customer');
  app.decorateRequest('deviceId', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) {
      throw createUnauthorizedError();
    }
    const { rows } = await context.pool.query<{ device_id: string; id: string; crn: string }>({
      name: 'find_session',
      text: `select devices.id as device_id, customers.id, customers.crn
             from devices join customers on customers.id = devices.customer_id
             where token_hash = $1 and token_expires_at > $2 and expires_at > $2`,
      values: [hashToken(token), context.clock.getTime()],
    });
    const [session] = rows;
    if (!session) {
      throw createUnauthorizedError();
    }
    request.customer = { id: session.id, crn: session.crn };
    request.deviceId = session.device_id;
  });
}
