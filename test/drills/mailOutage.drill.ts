import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/database';
import { startMailSink } from '../../dev/mailSink';
import { createBackendClient } from '../support/backendClient';
import { startServerProcess } from '../support/serverProcess';
import { createTestDatabase, startTestBackend, type TestBackend } from '../support/testBackend';

const CUSTOMER_COUNT = 20;

async function countFailedJobs(backend: TestBackend) {
  const { rows } =
    await sql`select id from graphile_worker.jobs where last_error is not null`.execute(
      backend.server.database,
    );
  return rows.length;
}

function listRecipients(backend: TestBackend) {
  return backend.receivedMail.flatMap(({ to }) => to).sort();
}

async function queueMailWhileCuttingConnections(databaseUrl: string) {
  const adminClient = new pg.Client(databaseUrl);
  await adminClient.connect();
  const message = { to: 'load@example.com', subject: 'Load', text: 'Load' };
  for (let round = 0; round < 200; round += 1) {
    await adminClient.query("select graphile_worker.add_job('send_mail', $1)", [message]);
    await adminClient.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
    `);
    await delay(30);
  }
  await adminClient.end();
}

test('delivers each notice once after an SMTP outage', async () => {
  const backend = await startTestBackend({ environment: { LOG_LEVEL: 'silent' } });
  onTestFinished(() => backend.stop());
  await backend.mailSink.stop();
  const expectedRecipients: string[] = [];
  while (expectedRecipients.length < CUSTOMER_COUNT) {
    expectedRecipients.push((await backend.registerFamily('empty')).email);
  }
  await expect.poll(() => countFailedJobs(backend)).toBe(CUSTOMER_COUNT);

  const mailSink = await startMailSink(backend.mailSink.port, backend.receivedMail);
  onTestFinished(() => mailSink.stop());

  await expect.poll(() => listRecipients(backend)).toEqual(expectedRecipients.sort());
});

test('still delivers notices after the job workers lose their PostgreSQL connections under load', async () => {
  const backend = await startTestBackend();
  onTestFinished(() => backend.stop());
  // A database of its own keeps the backend's in-process workers from taking the jobs.
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const server = await startServerProcess({ ...backend.environment, DATABASE_URL: databaseUrl });
  onTestFinished(() => server.stop());
  const client = createBackendClient(server.url, backend.agencyUrl);
  await queueMailWhileCuttingConnections(databaseUrl);
  await expect.poll(async () => (await client.publicApi.get('/health')).status).toBe(200);

  const { email } = await client.registerFamily('empty');

  await expect.poll(() => listRecipients(backend)).toContain(email);
});
