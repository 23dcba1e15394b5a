import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';
import type { Locality } from '@bluewren/contract/places';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { parseLocalityFile } from './localityFile';
import { replaceImportedLocalities } from './localityStore';

const MAX_FILE_SIZE_MB = 50;

function readDatabaseUrl(): string {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const databaseUrl = process.env.DATABASE_URL ?? '';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(
      'Set DATABASE_URL to postgres://ROLE:PASSWORD@HOST:PORT/DATABASE, in the environment or in .env.',
    );
  }
  if (!new URL(databaseUrl).username) {
    // As in psql, the role defaults to the operating system's user.
    process.env.PGUSER ??= userInfo().username;
  }
  return databaseUrl;
}

async function readLocalities(filePath: string): Promise<Locality[]> {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_SIZE_MB * 1_000_000) {
    throw new Error(`${filePath} is larger than the limit of ${MAX_FILE_SIZE_MB} MB.`);
  }
  return parseLocalityFile(new TextDecoder().decode(await readFile(filePath)));
}

async function saveLocalities(databaseUrl: string, localities: Locality[]): Promise<void> {
  const { database, pool } = connectDatabase(databaseUrl, 1, createLogger('silent'));
  try {
    await migrateDatabase(database);
    await replaceImportedLocalities(database, localities);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`PostgreSQL at DATABASE_URL failed: ${message || code}.`, { cause: error });
  } finally {
    await pool.end();
  }
}

try {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || fileArgument === '--help' || extraArguments.length > 0) {
    throw new Error('Usage: npm run import:localities -- FILE');
  }
  const databaseUrl = readDatabaseUrl();
  // npm runs a script in the package's directory and passes the caller's as INIT_CWD.
  const localities = await readLocalities(path.resolve(process.env.INIT_CWD ?? '', fileArgument));
  await saveLocalities(databaseUrl, localities);
  process.stdout.write(`Localities imported: ${localities.length}\n`);
} catch (error) {
  process.stderr.write(`${(error as Error).message}\nNothing was imported.\n`);
  process.exitCode = 1;
}
