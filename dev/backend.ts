import path from 'node:path';
import { systemClock, type Clock } from '@bluewren/server/clock';
import { createLogger } from '@bluewren/server/logger';
import { parseSettings } from '@bluewren/server/settings';
import { startServer, type RunningServer } from '@bluewren/server/startServer';
import { AgencyStore } from './agency/AgencyStore';
import { buildAgency } from './agency/buildAgency';
import type { Agency } from './agency/feature';
import { startMailSink, type MailSink, type ReceivedMail } from './mailSink';
import { seedLocalities } from './seedLocalities';

export interface BackendOptions {
  databaseUrl: string;
  stateDirectory: string;
  /** An omitted port is assigned by the operating system. */
  ports?: { server?: number; agency?: number; smtp?: number };
  processingDelayMs: number;
  /** Server settings that replace the development defaults. */
  environment?: Record<string, string>;
  /** Leaves the localities empty, as in production before the import. */
  skipsLocalitySeed?: boolean;
  clock?: Clock;
  logDestination?: { write(line: string): void };
}

export interface Backend {
  server: RunningServer;
  agencyUrl: string;
  mailSink: MailSink;
  receivedMail: ReceivedMail[];
  /** The server's settings, with which more server processes can be started. */
  environment: Record<string, string>;
  stop(): Promise<void>;
}

const DEVELOPMENT_SECRETS = {
  GATEWAY_API_KEY: 'development-gateway-api-key-0123456789',
  AGENCY_EVENT_SECRET: 'development-agency-event-secret-0123456789',
  TOKEN_SECRET: 'development-token-secret-0123456789',
  FILE_ENCRYPTION_KEY: '0123456789abcdef'.repeat(4),
};

const inspectorArguments = [
  '--import',
  'tsx',
  path.join(import.meta.dirname, '../server/src/uploads/inspectDocumentCommand.ts'),
];

/** Starts the real server, the stand-in agency and a mail sink, all on loopback. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { ports = {}, clock = systemClock } = options;
  const receivedMail: ReceivedMail[] = [];
  const mailSink = await startMailSink(ports.smtp ?? 0, receivedMail);

  const agency: Agency = {
    store: new AgencyStore(options.stateDirectory),
    eventUrl: '',
    eventSecret: DEVELOPMENT_SECRETS.AGENCY_EVENT_SECRET,
    processingDelayMs: options.processingDelayMs,
  };
  const agencyApp = buildAgency(agency, DEVELOPMENT_SECRETS.GATEWAY_API_KEY);
  agencyApp.get('/control/mail', async () => ({ items: receivedMail }));
  const agencyUrl = await agencyApp.listen({ host: '127.0.0.1', port: ports.agency ?? 0 });

  const environment = {
    ...DEVELOPMENT_SECRETS,
    DATABASE_URL: options.databaseUrl,
    PORT: String(ports.server ?? 0),
    GATEWAY_URL: agencyUrl,
    SMTP_URL: `smtp://127.0.0.1:${mailSink.port}`,
    MAIL_FROM: 'notices@example.com',
    LOG_LEVEL: 'error',
    ...options.environment,
  };
  const settings = parseSettings(environment);
  const logger = createLogger(settings.LOG_LEVEL, options.logDestination);
  const server = await startServer({ settings, clock, logger, inspectorArguments });
  agency.eventUrl = `${server.url}/agency/events`;
  if (!options.skipsLocalitySeed) {
    await seedLocalities(server.database);
  }

  return {
    server,
    agencyUrl,
    mailSink,
    receivedMail,
    environment,
    async stop() {
      // The agency closes first, which ends any request that the `hang` fault holds open.
      await agencyApp.close();
      await server.stop();
      await mailSink.stop();
    },
  };
}
