import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { startMailSink } from '../../dev/mailSink';
import { startTestBackend, type TestBackend } from '../support/testBackend';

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

test('still delivers notices after the job runner loses its PostgreSQL connections under load', async () => {
  const backend = await startTestBackend({ environment: { LOG_LEVEL: 'silent' } });
  onTestFinished(() => backend.stop());
  const adminClient = new pg.Client(backend.environment.DATABASE_URL);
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
  await expect.poll(async () => (await backend.publicApi.get('/health')).status).toBe(200);

  const { email } = await backend.registerFamily('empty');

  await expect.poll(() => listRecipients(backend)).toContain(email);
});
