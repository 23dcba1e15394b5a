import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

// pg parses a `date` as local midnight by default, which shifts the day in other time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectDatabase(url: string, poolSize: number, logger: Logger): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  };
  // An `error` event without a listener ends the process, for idle and checked-out clients alike.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return { pool, database: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }) };
}
