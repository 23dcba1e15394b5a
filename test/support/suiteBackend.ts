import { afterAll, afterEach } from 'vitest';
import { startTestBackend, type TestBackendOptions } from './testBackend';

/** Starts a backend for one Vitest file. Await it at the top level of the file. */
export async function startSuiteBackend(options?: TestBackendOptions) {
  const backend = await startTestBackend(options);
  afterEach(() => backend.setClockOffset(0));
  afterAll(() => backend.stop());
  return backend;
}
