import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import type { TestCustomer } from '../../../test/support/backendClient';
import { postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { enqueueJob } from '../jobs/job';
import { deleteReplacedEmailsJob } from './heldEmailAddresses';

const backend = await startSuiteBackend();

const DAY_MS = 24 * 60 * 60_000;
const NEW_EMAIL = 'new@example.com';
const address = { line1: '7 Refuge Place', suburb: 'Gillen', state: 'QLD', postcode: '0870' };
const bankAccount = { bsb: '733000', accountNumber: '99887766', accountName: 'Nguyễn' };

async function waitForDueJobs() {
  const dueJobsQuery = sql`select id from graphile_worker.jobs where run_at <= now()`;
  await expect
    .poll(async () => (await dueJobsQuery.execute(backend.server.database)).rows, {
      timeout: 15_000,
    })
    .toEqual([]);
}

async function listNotices(sectionName: string) {
  await waitForDueJobs();
  return backend.receivedMail.filter(
    ({ subject }) => subject === `A change to your ${sectionName}`,
  );
}

async function listRecipients(sectionName: string) {
  return (await listNotices(sectionName)).map(({ to }) => to.join()).sort();
}

function changeEmail({ api }: TestCustomer, email: string | null) {
  return postSubmission(api, '/details/contact', { mobile: '0491570159', email });
}

function changeBankAccount({ api }: TestCustomer, idempotencyKey?: string) {
  return postSubmission(api, '/details/bank-account', bankAccount, idempotencyKey);
}

beforeEach(() => {
  backend.receivedMail.length = 0;
});

test.each([
  ['home address', '/details/address', address],
  [
    'accommodation details',
    '/details/accommodation',
    { accommodationType: 'board', rentFortnightlyCents: 43210 },
  ],
  ['contact details', '/details/contact', { mobile: '0491570159', email: null }],
  ['bank account', '/details/bank-account', bankAccount],
])('the notice of a change of %s omits the new details', async (sectionName, path, body) => {
  const customer = await backend.registerFamily();

  await postSubmission(customer.api, path, body);

  const newValuePattern = new RegExp(Object.values(body).filter(Boolean).join('|'));
  expect(await listNotices(sectionName)).toMatchObject([
    { to: [customer.email], text: expect.not.stringMatching(newValuePattern) },
  ]);
});

test('an e-mail change notifies the old and new addresses in separate messages', async () => {
  const customer = await backend.registerFamily();

  await changeEmail(customer, NEW_EMAIL);

  expect(await listRecipients('contact details')).toEqual([customer.email, NEW_EMAIL]);
});

test('a bank change notifies every address replaced or removed just before it', async () => {
  const customer = await backend.registerFamily();
  await changeEmail(customer, NEW_EMAIL);
  await changeEmail(customer, null);

  await changeBankAccount(customer);

  expect(await listRecipients('bank account')).toEqual([customer.email, NEW_EMAIL]);
});

test.each([
  [6.9, [NEW_EMAIL, 'old@example.com']],
  [7.1, [NEW_EMAIL]],
])('%d days after an e-mail change, notices go to %j', async (dayCount, expectedRecipients) => {
  const customer = await backend.registerFamily('empty', { profile: { email: 'old@example.com' } });
  await changeEmail(customer, NEW_EMAIL);
  backend.setClockOffset(dayCount * DAY_MS);

  await changeBankAccount(await backend.registerDevice(customer));

  expect(await listRecipients('bank account')).toEqual(expectedRecipients);
});

test('a repeated Idempotency-Key sends no second notice', async () => {
  const customer = await backend.registerFamily();

  await changeBankAccount(customer, 'repeated-key');
  await changeBankAccount(customer, 'repeated-key');

  expect(await listRecipients('bank account')).toEqual([customer.email]);
});

test('a change whose response was lost is notified when it is settled', async () => {
  const customer = await backend.registerFamily();
  await backend.setFault(customer.crn, 'lose-answer');
  await changeBankAccount(customer, 'lost-key');

  await postSubmission(customer.api, '/submissions/settle', undefined, 'lost-key');

  expect(await listRecipients('bank account')).toEqual([customer.email]);
});

test('a rejected change sends no notice', async () => {
  const customer = await backend.registerFamily();
  await backend.setFault(customer.crn, 'reject');

  await changeBankAccount(customer);

  expect(await listRecipients('bank account')).toEqual([]);
});

test('a replaced address is deleted after 7 days', async () => {
  const { database } = backend.server;
  const customer = await backend.registerFamily();
  await changeEmail(customer, NEW_EMAIL);
  backend.setClockOffset(7.1 * DAY_MS);

  await enqueueJob(database, deleteReplacedEmailsJob, {});
  await waitForDueJobs();

  const rows = await database
    .selectFrom('held_email_addresses')
    .select('email')
    .where('customer_id', '=', customer.customerId)
    .execute();
  expect(rows).toEqual([{ email: NEW_EMAIL }]);
});
