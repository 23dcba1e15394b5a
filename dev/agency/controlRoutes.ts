import { randomInt, randomUUID } from 'node:crypto';
import { computeCheckLetter } from '@bluewren/contract/crn';
import type { FastifyInstance } from 'fastify';
import {
  FAMILY_TEMPLATES,
  FAULT_MODES,
  type FamilyProfile,
  type FamilyTemplate,
  type FaultMode,
} from './family';
import type { Agency, AgencyJob } from './feature';
import { runDueJobs } from './jobs';
import { createFamily } from './sampleFamilies';

interface FamilyRequest {
  template: FamilyTemplate;
  /** Served unchanged in place of the template's payments, even when malformed. */
  payments?: unknown[];
  profile?: Partial<FamilyProfile>;
  /** Initial values of family records, by name, in place of the template's seeds. */
  records?: Record<string, unknown>;
}

function createEnumBodySchema(field: string, values: readonly string[]): object {
  return { body: { type: 'object', required: [field], properties: { [field]: { enum: values } } } };
}

export function registerControlRoutes(
  app: FastifyInstance,
  agency: Agency,
  jobs: AgencyJob<never>[],
): void {
  app.post<{ Body: FamilyRequest }>(
    '/control/families',
    { schema: createEnumBodySchema('template', FAMILY_TEMPLATES) },
    async ({ body }) => {
      const digits = String(randomInt(100_000_000, 1_000_000_000));
      const family = createFamily(body.template, digits + computeCheckLetter(digits), randomUUID());
      const email = `family-${randomUUID().slice(0, 8)}@example.com`;
      family.profile = { ...family.profile, email, ...body.profile };
      family.records = { ...body.records, ...(body.payments && { fixedPayments: body.payments }) };
      agency.store.saveFamily(family);
      return { crn: family.crn, password: family.password, email: family.profile.email };
    },
  );

  app.get('/control/families/:crn/fault', async ({ family }) => ({ mode: family.faultMode }));

  app.put<{ Body: { mode: FaultMode } }>(
    '/control/families/:crn/fault',
    { schema: createEnumBodySchema('mode', FAULT_MODES) },
    async ({ family, body }) => {
      family.faultMode = body.mode;
      return { mode: family.faultMode };
    },
  );

  app.post('/control/families/:crn/run-jobs', async ({ family }) => {
    await runDueJobs(agency, family, jobs, Infinity);
    return {};
  });
}
