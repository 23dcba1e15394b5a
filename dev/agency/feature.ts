import type { FastifyInstance } from 'fastify';
import type { AgencyStore } from './AgencyStore';
import type { Family } from './family';

declare module 'fastify' {
  interface FastifyRequest {
    /** The family named by the route's `:crn` parameter. It is saved after each non-GET request. */
    family: Family;
  }
  interface FastifyContextConfig {
    /** Runs the handler, with no `family`, when the CRN is unknown. */
    allowsUnknownCrn?: boolean;
  }
}

export interface Agency {
  store: AgencyStore;
  /** URL of the Bluewren server's event route. */
  eventUrl: string;
  eventSecret: string;
  /** How long the back office takes to assess a claim or issue a letter. */
  processingDelayMs: number;
}

export interface AgencyJob<Payload> {
  name: string;
  run(agency: Agency, family: Family, payload: Payload): void | Promise<void>;
}

export interface AgencyFeature {
  /** Registers gateway routes, and control routes below `/control`. */
  registerRoutes(app: FastifyInstance, agency: Agency): void;
  jobs?: AgencyJob<never>[];
}
