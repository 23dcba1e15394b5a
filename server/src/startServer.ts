import type { FastifyInstance } from 'fastify';
import { buildServer } from './buildServer';
import type { ServerDependencies } from './context';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { GatewayClient } from './gateway/GatewayClient';
import { createSmtpMailer } from './mail/smtpMailer';

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  database: Database;
  /** Finishes in-flight requests and jobs, then closes the database pool. */
  stop(): Promise<void>;
}

const IDLE_CHECK_INTERVAL_MS = 100;

/** Connects to PostgreSQL, migrates it and listens on `settings.HOST` and `settings.PORT`. */
export async function startServer(
  options: Pick<ServerDependencies, 'settings' | 'clock' | 'logger' | 'inspectorArguments'>,
): Promise<RunningServer> {
  const { settings, logger } = options;
  const { database, pool } = connectDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
    logger,
  );
  await migrateDatabase(database);
  const app = await buildServer({
    ...options,
    database,
    pool,
    gateway: new GatewayClient(settings),
    mailer: createSmtpMailer(settings),
  });
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  return {
    url,
    app,
    database,
    async stop() {
      // Node closes only the connections that are idle when closing starts. One that finishes its
      // request later would hold the process for the keep-alive timeout.
      const idleTimer = setInterval(
        () => app.server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      await app.close();
      clearInterval(idleTimer);
      await pool.end();
    },
  };
}
