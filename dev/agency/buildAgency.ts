import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { AgencyRejection } from './AgencyRejection';
import { registerControlRoutes } from './controlRoutes';
import { FAMILY_TEMPLATES } from './family';
import { isControlRequest, registerFaults } from './faults';
import type { Agency } from './feature';
import { agencyFeatures } from './features';
import { startJobTimer } from './jobs';
import { registerReminderCompletion } from './messages/reminderCompletion';
import { createFamily, SAMPLE_PASSWORD, sampleFamilies } from './sampleFamilies';

function seedSampleFamilies({ store }: Agency): void {
  for (const template of FAMILY_TEMPLATES) {
    const { crn } = sampleFamilies[template];
    if (!store.findFamily(crn)) {
      store.saveFamily(createFamily(template, crn, SAMPLE_PASSWORD));
    }
  }
}

/** Builds the stand-in agency: the gateway protocol, behind `apiKey`, and open control routes. */
export function buildAgency(agency: Agency, apiKey: string): FastifyInstance {
  seedSampleFamilies(agency);
  const app = Fastify({ bodyLimit: 64 * 1024 * 1024, forceCloseConnections: true });

  app.setErrorHandler((error: FastifyError, _request, reply) => {
    if (!error.statusCode) {
      console.error(error);
    }
    reply.status(error.statusCode ?? 500).send({ reason: error.message });
  });
  app.decorateRequest('family');
  app.addHook('onRequest', async (request) => {
    if (!isControlRequest(request) && request.headers.authorization !== `Bearer ${apiKey}`) {
      throw new AgencyRejection('Invalid API key', 401);
    }
    const { crn } = request.params as { crn?: string };
    const family = crn ? agency.store.findFamily(crn) : undefined;
    if (family) {
      request.family = family;
    } else if (crn && !request.routeOptions.config.allowsUnknownCrn) {
      throw new AgencyRejection('Unknown customer', 404);
    }
  });
  app.addHook('onSend', async (request) => {
    if (request.family && request.method !== 'GET') {
      agency.store.saveFamily(request.family);
    }
  });
  registerFaults(app);
  registerReminderCompletion(app, agency);

  const jobs = agencyFeatures.flatMap((feature) => feature.jobs ?? []);
  registerControlRoutes(app, agency, jobs);
  for (const feature of agencyFeatures) {
    app.register(async (scope) => feature.registerRoutes(scope, agency));
  }
  const stopJobTimer = startJobTimer(agency, jobs);
  app.addHook('onClose', async () => stopJobTimer());
  return app;
}
