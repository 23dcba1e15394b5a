import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createBackendClient, type TestCustomer } from '../support/backendClient';
import { startServerProcess } from '../support/serverProcess';
import { startSuiteBackend } from '../support/suiteBackend';
import {
  createEstimateSender,
  listAgencyReferences,
  listReceiptReferences,
} from './support/estimateSubmission';

const APPLICATION_NAME = 'drill_server';
const CUSTOMER_COUNT = 30;
const TERMINATION_ROUND_COUNT = 150;
const TERMINATION_INTERVAL_MS = 60;

const backend = await startSuiteBackend();

async function terminateConnectionsRepeatedly() {
  for (let round = 0; round < TERMINATION_ROUND_COUNT; round += 1) {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${APPLICATION_NAME}
    `.execute(backend.server.database);
    await delay(TERMINATION_INTERVAL_MS);
  }
}

test('recovers with no lost or duplicate submission when PostgreSQL connections are cut under load', async () => {
  const databaseUrl = new URL(backend.environment.DATABASE_URL as string);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const server = await startServerProcess({
    ...backend.environment,
    DATABASE_URL: databaseUrl.href,
  });
  onTestFinished(() => server.stop());
  const client = createBackendClient(server.url, backend.agencyUrl);
  const customers: TestCustomer[] = [];
  while (customers.length < CUSTOMER_COUNT) {
    customers.push(await client.registerFamily());
  }

  let isFaultActive = true;
  const statuses = new Set<number>();
  const faults = terminateConnectionsRepeatedly().finally(() => (isFaultActive = false));
  const acknowledgedReferences = await Promise.all(
    customers.map(async ({ api }, index) => {
      const sendEstimate = createEstimateSender(api);
      const references = new Set<string>();
      await delay(index * 200);
      while (isFaultActive) {
        const [submission, ...reads] = await Promise.all([
          sendEstimate(),
          api.get('/home?refresh=true'),
          api.get('/payments'),
        ]);
        [submission, ...reads].forEach(({ status }) => statuses.add(status));
        if (submission.status === 200) {
          references.add(submission.body.reference);
        }
      }
      await expect.poll(async () => (await sendEstimate()).status).toBe(200);
      return [...references.add((await sendEstimate()).body.reference)];
    }),
  );
  await faults;

  expect([...statuses].sort()).toEqual([200, 503]);
  for (const [index, { crn, api }] of customers.entries()) {
    expect(acknowledgedReferences[index]).toHaveLength(1);
    expect(await listAgencyReferences(backend, crn)).toEqual(acknowledgedReferences[index]);
    expect(await listReceiptReferences(api)).toEqual(acknowledgedReferences[index]);
  }
});
