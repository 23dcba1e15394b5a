import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { AgencyRejection } from './AgencyRejection';
import type { FaultMode } from './family';

const SLOW_RESPONSE_DELAY_MS = 6000;

export function isControlRequest(request: FastifyRequest): boolean {
  return request.url.startsWith('/control/');
}

function getFaultMode(request: FastifyRequest): FaultMode {
  return isControlRequest(request) || !request.family ? 'none' : request.family.faultMode;
}

/**
 * Applies a family's transport faults to its gateway routes. `lose-answer` affects only requests
 * with an Idempotency-Key. `reject` is a decision of the back office, made where it accepts submissions.
 */
export function registerFaults(app: FastifyInstance): void {
  app.addHook('preHandler', async (request, reply) => {
    switch (getFaultMode(request)) {
      case 'down':
        throw new AgencyRejection('Service unavailable', 503);
      case 'hang':
        reply.hijack();
        return;
      case 'slow':
        return delay(SLOW_RESPONSE_DELAY_MS, undefined, { ref: false });
      case 'malformed':
        return reply.type('text/html').send('<h1>Scheduled maintenance</h1>');
    }
  });
  app.addHook('onSend', async (request) => {
    if (getFaultMode(request) === 'lose-answer' && request.headers['idempotency-key']) {
      request.socket.destroy();
    }
  });
}
