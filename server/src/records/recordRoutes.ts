import { hash } from 'node:crypto';
import { AS_AT_HEADER, STALE_HEADER, type Freshness } from '@bluewren/contract/records';
import type { FastifyInstance, FastifyReply } from 'fastify';
import Joi from 'joi';
import type { Customer } from '../customers/customer';
import type { ReadOptions, RecordCopy } from './RecordStore';

export interface RecordRoute {
  url: string;
  summary: string;
  readRecord(customer: Customer, options: ReadOptions): Promise<RecordCopy<object>>;
}

const readOptionsSchema = Joi.object<ReadOptions>({ refresh: Joi.boolean() });

/** The freshness of a response that is built from several copies: that of the oldest. */
export function combineFreshness(first: Freshness, ...others: Freshness[]): Freshness {
  return others.reduce(
    (combined, { asAt, isStale }) => ({
      asAt: asAt < combined.asAt ? asAt : combined.asAt,
      isStale: combined.isStale || isStale,
    }),
    { asAt: first.asAt, isStale: first.isStale },
  );
}

export function setFreshnessHeaders(reply: FastifyReply, { asAt, isStale }: Freshness): void {
  reply.header(AS_AT_HEADER, asAt);
  if (isStale) {
    reply.header(STALE_HEADER, 'true');
  }
}

/**
 * Sends `{...data, asAt}`, or a 304 when the client holds the same data. The ETag excludes `asAt`,
 * which travels in a header, so a refresh that changes nothing transfers no body.
 */
export function sendRecord(reply: FastifyReply, copy: RecordCopy<object>): FastifyReply {
  const etag = `W/"${hash('sha256', JSON.stringify(copy.data), 'base64url').slice(0, 22)}"`;
  reply.header('etag', etag);
  setFreshnessHeaders(reply, copy);
  if (reply.request.headers['if-none-match'] === etag) {
    return reply.status(304).send();
  }
  return reply.send({ ...copy.data, asAt: copy.asAt });
}

/** Registers `GET url`; `?refresh=true` forces a fetch from the gateway. */
export function registerRecordRoute(app: FastifyInstance, route: RecordRoute): void {
  app.get<{ Querystring: ReadOptions }>(
    route.url,
    { schema: { summary: route.summary, querystring: readOptionsSchema } },
    async (request, reply) =>
      sendRecord(reply, await route.readRecord(request.customer, request.query)),
  );
}
