import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import type { FaultMode } from '../../../dev/agency/family';
import type { TestCustomer } from '../../../test/support/backendClient';
import { listAgencySubmissions, postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { enqueueJob } from '../jobs/job';
import { settlementJob } from './settlementJob';

const backend = await startSuiteBackend();
const { database } = backend.server;

const IDEMPOTENCY_KEY = 'key';
/** An upper bound on the time from a row's commit to its request reaching the agency. */
const GATEWAY_ARRIVAL_MS = 500;

function claimAdvance({ api }: TestCustomer) {
  return postSubmission(api, '/advance-claims', { amountCents: 40_000 }, IDEMPOTENCY_KEY);
}

function settleKey({ api }: TestCustomer) {
  return postSubmission(api, '/submissions/settle', undefined, IDEMPOTENCY_KEY);
}

async function listReceipts({ api }: TestCustomer) {
  return (await api.get('/receipts')).body.items;
}

function readRow({ customerId }: TestCustomer) {
  const query = database.selectFrom('submissions').where('customer_id', '=', customerId);
  return query.selectAll().executeTakeFirst();
}

async function readRowState(customer: TestCustomer) {
  return (await readRow(customer))?.state;
}

async function registerWithFault(mode: FaultMode) {
  const customer = await backend.registerFamily();
  await customer.api.get('/advance');
  await backend.setFault(customer.crn, mode);
  return customer;
}

async function createUnsettledClaim(mode: FaultMode) {
  const customer = await registerWithFault(mode);
  await claimAdvance(customer);
  await backend.setFault(customer.crn, 'none');
  return customer;
}

/** Resolves while the agency is delaying the claim's request, and answering all others. */
async function startDelayedClaim() {
  const customer = await registerWithFault('slow');
  const pendingResponse = claimAdvance(customer);
  await expect.poll(() => readRowState(customer)).toBe('unsettled');
  await delay(GATEWAY_ARRIVAL_MS);
  await backend.setFault(customer.crn, 'none');
  return { customer, pendingResponse };
}

test('a receipt is "checking" for as long as the gateway is down', async () => {
  const customer = await createUnsettledClaim('lose-answer');
  await backend.setFault(customer.crn, 'down');

  expect(await listReceipts(customer)).toMatchObject([{ status: 'checking', reference: null }]);
});

test('reading the receipts recovers a lost reference', async () => {
  const customer = await createUnsettledClaim('lose-answer');
  const [{ reference }] = await listAgencySubmissions(backend, customer.crn);

  expect(await listReceipts(customer)).toMatchObject([{ status: 'submitted', reference }]);
});

test('a late settlement invalidates the affected record', async () => {
  const customer = await createUnsettledClaim('lose-answer');

  await listReceipts(customer);

  expect((await customer.api.get('/advance')).body.claims).toHaveLength(1);
});

test.each(['down', 'malformed'] as const)(
  'a submission that met the fault %s becomes "notSent" and is not resent',
  async (mode) => {
    const customer = await createUnsettledClaim(mode);

    expect(await listReceipts(customer)).toMatchObject([{ status: 'notSent', reference: null }]);
    expect(await listAgencySubmissions(backend, customer.crn)).toEqual([]);
  },
);

test('responds 410 to a voided key', async () => {
  const customer = await createUnsettledClaim('down');
  await settleKey(customer);

  expect((await claimAdvance(customer)).status).toBe(410);
});

test('responds 410 when the gateway voided the key but the server has not recorded that', async () => {
  const customer = await createUnsettledClaim('down');
  await backend.agencyApi.post(
    `/customers/${customer.crn}/submissions/settle`,
    { idempotencyKey: IDEMPOTENCY_KEY },
    { authorization: `Bearer ${backend.environment.GATEWAY_API_KEY}` },
  );

  expect((await claimAdvance(customer)).status).toBe(410);
});

test('settling an unknown key blocks a request that arrives later', async () => {
  const customer = await backend.registerFamily();
  await settleKey(customer);

  expect((await claimAdvance(customer)).status).toBe(410);
});

test('settling an unknown key leaves no receipt', async () => {
  const customer = await backend.registerFamily();

  expect((await settleKey(customer)).body).toEqual({ receipt: null });
  expect(await listReceipts(customer)).toEqual([]);
});

test('the agency ignores a delayed request whose key was settled in the meantime', async () => {
  const { customer, pendingResponse } = await startDelayedClaim();

  await settleKey(customer);

  expect((await pendingResponse).status).toBe(410);
  expect(await listAgencySubmissions(backend, customer.crn)).toEqual([]);
});

test('reading the receipts does not void a request that is in flight', async () => {
  const { customer, pendingResponse } = await startDelayedClaim();

  expect(await listReceipts(customer)).toMatchObject([{ status: 'checking' }]);
  expect((await pendingResponse).status).toBe(200);
});

test('a request in flight renews its lease', async () => {
  const { customer, pendingResponse } = await startDelayedClaim();
  const initialRow = await readRow(customer);
  backend.setClockOffset(11_000);

  await expect.poll(() => readRow(customer), { timeout: 5000 }).not.toEqual(initialRow);

  expect(await listReceipts(customer)).toMatchObject([{ status: 'checking' }]);
  expect((await pendingResponse).status).toBe(200);
});

test('reading the receipts settles a row whose lease a crashed process left behind', async () => {
  const customer = await createUnsettledClaim('lose-answer');
  await database
    .updateTable('submissions')
    .set({ in_flight_count: 1 })
    .where('customer_id', '=', customer.customerId)
    .execute();
  backend.setClockOffset(11_000);

  expect(await listReceipts(customer)).toMatchObject([{ status: 'submitted' }]);
});

test.each([
  ['lose-answer', 'accepted'],
  ['down', 'voided'],
] as const)('the job settles an idle row after the fault %s as %s', async (mode, expectedState) => {
  const customer = await createUnsettledClaim(mode);
  backend.setClockOffset(61_000);

  await enqueueJob(database, settlementJob, {});

  await expect.poll(() => readRowState(customer)).toBe(expectedState);
});

test('concurrent settlements and retries apply an acceptance once', async () => {
  const customer = await createUnsettledClaim('lose-answer');
  const operations = [listReceipts, settleKey, claimAdvance];

  await Promise.all([...operations, ...operations].map((operation) => operation(customer)));

  const invalidationCounts = await database
    .selectFrom('record_copies')
    .select('version')
    .where('customer_id', '=', customer.customerId)
    .where('resource', '=', 'advance')
    .execute();
  expect(invalidationCounts).toEqual([{ version: 1 }]);
});
