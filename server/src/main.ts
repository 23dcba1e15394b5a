import path from 'node:path';
import { systemClock } from './clock';
import { isDatabaseUnavailable } from './database/errors';
import { createLogger } from './logger';
import { parseSettings } from './settings';
import { startServer } from './startServer';

const logger = createLogger('info');

// graphile-worker does not await the query that saves a job's result. If that query loses its
// connection, the job runs again when its lock expires, so the process can continue.
process.on('unhandledRejection', (error) => {
  if (!(error instanceof Error && isDatabaseUnavailable(error))) {
    throw error;
  }
  logger.warn({ err: error }, 'Background query lost its connection');
});

try {
  const settings = parseSettings(process.env);
  logger.level = settings.LOG_LEVEL;
  const inspectorArguments = [path.join(import.meta.dirname, 'inspectDocument.js')];
  const server = await startServer({ settings, logger, inspectorArguments, clock: systemClock });
  const signal = await new Promise((resolve) => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
  logger.info({ signal }, 'Draining requests and jobs');
  await server.stop();
} catch (error) {
  logger.fatal({ err: error }, 'Server failed');
  process.exit(1);
}
