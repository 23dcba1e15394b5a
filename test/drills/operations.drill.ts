import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/database';
import { createBackendClient, createJsonClient } from '../support/backendClient';
import { createPdf } from '../support/documentFixtures';
import { createFileClient } from '../support/fileClient';
import { startServerProcess } from '../support/serverProcess';
import { startSuiteBackend } from '../support/suiteBackend';
import { createEstimateSender, listReceiptReferences } from './support/estimateSubmission';

const runCommand = promisify(execFile);
const backend = await startSuiteBackend();

/** Dumps the suite's database and restores it into a new one, whose URL is returned. */
async function restoreBackup() {
  const sourceUrl = backend.environment.DATABASE_URL as string;
  const targetUrl = new URL(sourceUrl);
  targetUrl.pathname += '_restored';
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'bluewren-backup-'));
  const dumpPath = path.join(backupDirectory, 'bluewren.dump');
  await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, sourceUrl]);
  await ensureDatabase(targetUrl.href);
  onTestFinished(() => dropDatabase(targetUrl.href));
  await runCommand('pg_restore', ['--no-owner', '--dbname', targetUrl.href, dumpPath]);
  await rm(backupDirectory, { recursive: true });
  return targetUrl.href;
}

test('the production build exits with code 1 on a weak secret', async () => {
  await expect(
    startServerProcess({ ...backend.environment, TOKEN_SECRET: 'changeme' }),
  ).rejects.toThrow('exit code 1');
});

test('SIGTERM lets an in-flight submission finish before the process exits', async () => {
  const server = await startServerProcess(backend.environment);
  const { api, crn } = await createBackendClient(server.url, backend.agencyUrl).registerFamily();
  await api.get('/income-estimates');
  await backend.setFault(crn, 'slow');
  const pendingResponse = createEstimateSender(api)();
  await expect.poll(() => listReceiptReferences(api)).toEqual([null]);

  server.child.kill('SIGTERM');

  expect((await pendingResponse).status).toBe(200);
  await expect.poll(() => server.child.exitCode).toBe(0);
});

test('the scheduled job settles a lost response with no further request', async () => {
  const { api, crn, customerId } = await backend.registerFamily();
  const { database } = backend.server;
  await api.get('/income-estimates');
  await backend.setFault(crn, 'lose-answer');
  await createEstimateSender(api)();
  await backend.setFault(crn, 'none');

  const { id } = await database
    .updateTable('submissions')
    .set({ active_at: new Date(0) })
    .where('customer_id', '=', customerId)
    .where('state', '=', 'unsettled')
    .returning('id')
    .executeTakeFirstOrThrow();

  const stateQuery = database.selectFrom('submissions').select('state').where('id', '=', id);
  await expect
    .poll(() => stateQuery.executeTakeFirst(), { timeout: 90_000, interval: 500 })
    .toEqual({ state: 'accepted' });
});

test('a restored backup keeps sessions, receipts and files', async () => {
  const { api, token } = await backend.registerFamily();
  const { reference } = (await createEstimateSender(api)()).body;
  const pdfBytes = Buffer.from(await createPdf({}));
  const fileKey = await createFileClient(backend.serverUrl, token).storeFile(pdfBytes);

  const server = await startServerProcess({
    ...backend.environment,
    DATABASE_URL: await restoreBackup(),
  });
  onTestFinished(() => server.stop());

  expect(await listReceiptReferences(createJsonClient(server.url, token))).toEqual([reference]);
  expect((await createFileClient(server.url, token).getFile(fileKey)).bytes).toEqual(pdfBytes);
});
