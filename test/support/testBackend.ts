import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startBackend, type BackendOptions } from '../../dev/backend';
import {
  dropDatabase,
  ensureDatabase,
  loadDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database';
import { createBackendClient } from './backendClient';

export type TestBackendOptions = Partial<
  Pick<BackendOptions, 'environment' | 'processingDelayMs' | 'logDestination' | 'skipsLocalitySeed'>
>;
export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

// The agency's back office acts only when a test calls `runAgencyJobs`.
const MANUAL_PROCESSING_DELAY_MS = 24 * 60 * 60_000;

/** Creates an empty database with a random name, and returns its URL. */
export async function createTestDatabase() {
  const databaseUrl = replaceDatabaseName(
    loadDatabaseUrl(),
    `bluewren_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}

/** Starts the server, the stand-in agency and a mail sink on a new database. */
export async function startTestBackend(options: TestBackendOptions = {}) {
  const databaseUrl = await createTestDatabase();
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'bluewren-agency-'));
  let clockOffsetMs = 0;
  const backend = await startBackend({
    databaseUrl,
    stateDirectory,
    processingDelayMs: MANUAL_PROCESSING_DELAY_MS,
    clock: { getTime: () => new Date(Date.now() + clockOffsetMs) },
    ...options,
  });
  return {
    ...backend,
    ...createBackendClient(backend.server.url, backend.agencyUrl),
    /** Sets how far the server's clock is ahead of real time. */
    setClockOffset(offsetMs: number) {
      clockOffsetMs = offsetMs;
    },
    async stop() {
      await backend.stop();
      await dropDatabase(databaseUrl);
      await rm(stateDirectory, { recursive: true });
    },
  };
}
