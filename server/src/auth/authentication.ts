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

interface SessionRow {
  device_id: string;
  customer_id: string;
  crn: string;
}

const FIND_SESSION_SQL = `
  select devices.id as device_id, customer_id, crn
  from devices join customers on customers.id = devices.customer_id
  where token_hash = $1 and token_expires_at > $2 and expires_at > $2`;

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'You are not signed in.');
}

/** Requires a valid session token on every route that is not marked `isPublic`. */
export function registerAuthentication(app: FastifyInstance, { pool, clock }: ServerContext): void {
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
    const now = clock.getTime();
    const { rows } = await pool.query<SessionRow>({
      name: 'find_session',
      text: FIND_SESSION_SQL,
      values: [hashToken(token), now],
    });
    const [session] = rows;
    if (!session) {
      throw createUnauthorizedError();
    }
    request.customer = { id: session.customer_id, crn: session.crn };
    request.deviceId = session.device_id;
  });
}
