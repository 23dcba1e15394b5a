import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { registerAuthentication } from './auth/authentication';
import type { ServerContext, ServerDependencies } from './context';
import { serverFeatures } from './features';
import { sendErrorResponse } from './http/errorHandler';
import { registerHealthRoute } from './http/health';
import { createNotFoundError } from './http/HttpError';
import { registerMetrics } from './http/metrics';
import { registerOpenApi } from './http/openApi';
import { registerRequestLog } from './http/requestLog';
import { compileValidator } from './http/validation';
import { startJobRunner } from './jobs/jobRunner';
import { sendMailJob } from './mail/mailQueue';
import { RecordStore } from './records/RecordStore';

const SECURITY_HEADERS = {
  // Keeps customer data out of the phone's unencrypted HTTP cache.
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Builds the HTTP application and starts its job runner; closing the application stops both. */
export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const recordSources = serverFeatures.flatMap((feature) => feature.recordSources ?? []);
  const records = new RecordStore(dependencies, recordSources);
  const context: ServerContext = { ...dependencies, records };

  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.TRUSTED_PROXIES,
    bodyLimit: 64 * 1024,
    frameworkErrors: sendErrorResponse,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  registerRequestLog(app);
  await registerMetrics(app, context);
  registerAuthentication(app, context);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerOpenApi(app);
  registerHealthRoute(app, context);
  for (const feature of serverFeatures) {
    await app.register(async (scope) => feature.registerRoutes(scope, context));
  }

  const featureJobs = serverFeatures.flatMap((feature) => feature.jobs ?? []);
  const jobRunner = await startJobRunner(context, [sendMailJob, ...featureJobs]);
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    await records.waitForPendingFetches();
  });
  return app;
}
