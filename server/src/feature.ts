import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import type { Job } from './jobs/job';
import type { AnyRecordSource } from './records/recordSource';

export interface ServerFeature {
  registerRoutes(app: FastifyInstance, context: ServerContext): void | Promise<void>;
  /** Records that are fetched from the gateway after a customer registers. */
  recordSources?: AnyRecordSource[];
  jobs?: Job<never>[];
}
