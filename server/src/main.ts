import { systemClock } from './clock';
import { createLogger } from './logger';
import { parseSettings } from './settings';
import { startServer } from './startServer';

const logger = createLogger('info');

try {
  const settings = parseSettings(process.env);
  logger.level = settings.LOG_LEVEL;
  const server = await startServer({ settings, logger, clock: systemClock });
  const signal = await new Promise((resolve) => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
  logger.info({ signal }, 'Draining requests and jobs');
  await server.stop();
} catch (error) {
  logger.fatal({ err: error }, 'Server failed');
  process.exit(1);
}
