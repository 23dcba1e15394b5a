import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../context';

/** Serves Prometheus metrics on a listener of their own, which the public port never reaches. */
export async function registerMetrics(
  app: FastifyInstance,
  { settings, pool }: ServerContext,
): Promise<void> {
  if (settings.METRICS_PORT === undefined) {
    return;
  }
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const waitingQueryCount = new Gauge({
    name: 'database_pool_waiting_queries',
    help: 'Queries waiting for a PostgreSQL connection',
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unmatched';
    requestDuration.observe(
      { method: request.method, route, status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const metricsApp = Fastify();
  metricsApp.get('/metrics', async (_request, reply) => {
    waitingQueryCount.set(pool.waitingCount);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  await metricsApp.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT });
  app.addHook('onClose', () => metricsApp.close());
}
