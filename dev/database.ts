import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost/bluewren_dev';
const UNDEFINED_DATABASE = '3D000';
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Reads DATABASE_URL from the environment or `.env`. The role defaults to the OS user, as in psql. */
export function loadDatabaseUrl(): string {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const text = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text)) {
    throw new Error(
      'DATABASE_URL is invalid. Write it as postgres://ROLE:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
  const url = new URL(text);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function describeFailure(databaseUrl: string, error: pg.DatabaseError): string {
  const { hostname, port, username } = new URL(databaseUrl);
  const server = `PostgreSQL at ${hostname}:${port || 5432}`;
  const createRole = `sudo -u postgres createuser --createdb --pwprompt ${username}`;
  const setUrl = `put DATABASE_URL=postgres://${username}:PASSWORD@${hostname}:${port || 5432}/bluewren_dev in .env`;
  if (error.code === INVALID_AUTHORIZATION) {
    return `${server} refused the role "${username}" (${error.message}). Run \`${createRole}\`, then ${setUrl}.`;
  }
  if (error.code === INVALID_PASSWORD || error.message.includes('password must be')) {
    return `${server} refused the password of the role "${username}". If the role is missing, run \`${createRole}\`. Then ${setUrl}.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `${server} does not let the role "${username}" create the database ${getQuotedDatabaseName(databaseUrl)}. Run \`sudo -u postgres psql -c 'alter role "${username}" createdb'\`.`;
  }
  return `${server} did not answer (${error.code ?? error.message}). Start PostgreSQL, or set DATABASE_URL in .env to a server that is running.`;
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await executeStatement(databaseUrl, 'select 1');
    return true;
  } catch (error) {
    if ((error as pg.DatabaseError).code === UNDEFINED_DATABASE) {
      return false;
    }
    throw error;
  }
}

/** Creates the database if it is missing. A thrown error's message states the cause and the fix. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    if (!(await hasDatabase(databaseUrl))) {
      await executeStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `create database ${getQuotedDatabaseName(databaseUrl)} encoding 'UTF8' template template0`,
      );
    }
  } catch (error) {
    throw new Error(describeFailure(databaseUrl, error as pg.DatabaseError), { cause: error });
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database ${getQuotedDatabaseName(databaseUrl)}`,
  );
}
