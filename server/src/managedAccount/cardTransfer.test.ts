import { expect, test } from 'vitest';
import type { JsonClient } from '../../../test/support/backendClient';
import { listAgencySubmissions, postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

const openingBalances = { balanceCents: 4000, cardBalanceCents: 12000 };

function postTransfer(api: JsonClient, direction: string, amountCents: unknown, key?: string) {
  return postSubmission(api, '/card-transfers', { direction, amountCents }, key);
}

async function readAccount(api: JsonClient, query = '') {
  return (await api.get(`/managed-account${query}`)).body.account;
}

/** Registers a family, then changes its account at the agency without telling the server. */
async function registerWithStaleCopy(changes: object) {
  const customer = await backend.registerFamily('managed');
  await readAccount(customer.api);
  await backend.agencyApi.put(`/control/families/${customer.crn}/managed-account`, changes);
  return customer;
}

test.each([
  ['toCard', 100, { balanceCents: 3900, cardBalanceCents: 12100 }],
  ['toCard', 4000, { balanceCents: 0, cardBalanceCents: 16000 }],
  ['fromCard', 12000, { balanceCents: 16000, cardBalanceCents: 0 }],
])('%s of %i cents moves both balances', async (direction, amountCents, expectedBalances) => {
  const { api } = await backend.registerFamily('managed');

  await postTransfer(api, direction, amountCents);

  expect(await readAccount(api)).toMatchObject(expectedBalances);
});

test('a transfer appears in the transaction history', async () => {
  const { api } = await backend.registerFamily('managed', { payments: [] });
  await api.get('/payments');

  await postTransfer(api, 'fromCard', 1999);

  expect((await api.get('/payments')).body.items).toMatchObject([
    { kind: 'transaction', amountCents: -1999 },
  ]);
});

test.each([
  ['toCard', 5000, 'That is more than your managed balance of $40.00.'],
  ['fromCard', 12001, 'That is more than your card balance of $120.00.'],
])('refuses %s of %i cents with the source balance', async (direction, amountCents, reason) => {
  const { api } = await backend.registerFamily('managed');

  const response = await postTransfer(api, direction, amountCents);

  expect(response).toMatchObject({ status: 422, body: { reason } });
});

test.each([
  ['toCard', 99],
  ['toCard', -500],
  ['toCard', 100.5],
  ['toCard', '100'],
  ['toCard', 1e21],
  ['sideways', 100],
])('responds 400 to direction %s with amountCents %j', async (direction, amountCents) => {
  const { api } = await backend.registerFamily('managed');

  expect((await postTransfer(api, direction, amountCents)).status).toBe(400);
});

test('accepts only one of two concurrent $30 transfers from $40', async () => {
  const { api } = await backend.registerFamily('managed');

  const responses = await Promise.all([
    postTransfer(api, 'toCard', 3000),
    postTransfer(api, 'toCard', 3000),
  ]);

  expect(responses.sort((first, second) => first.status - second.status)).toMatchObject([
    { status: 200 },
    { status: 422, body: { reason: expect.stringContaining('balance of $10.00') } },
  ]);
  expect(await readAccount(api)).toMatchObject({ balanceCents: 1000, cardBalanceCents: 15000 });
});

test('an unsettled transfer reserves its amount', async () => {
  const { api, crn } = await backend.registerFamily('managed');
  await backend.setFault(crn, 'lose-answer');
  await postTransfer(api, 'toCard', 3000);
  await backend.setFault(crn, 'down');

  const response = await postTransfer(api, 'toCard', 3000);

  expect(response.body.reason).toBe(
    'An earlier transfer is still going through, which leaves a balance of $10.00.',
  );
});

test('a retry after a lost response moves the money once', async () => {
  const { api, crn } = await backend.registerFamily('managed');
  await backend.setFault(crn, 'lose-answer');
  await postTransfer(api, 'toCard', 1500, 'repeated-key');
  await backend.setFault(crn, 'none');

  const response = await postTransfer(api, 'toCard', 1500, 'repeated-key');

  expect(await listAgencySubmissions(backend, crn)).toMatchObject([
    { reference: response.body.reference },
  ]);
  expect(await readAccount(api)).toMatchObject({ balanceCents: 2500, cardBalanceCents: 13500 });
});

test('refuses a transfer to a blocked card', async () => {
  const { api } = await registerWithStaleCopy({ cardStatus: 'blocked' });
  await readAccount(api, '?refresh=true');

  const response = await postTransfer(api, 'toCard', 1000);

  expect(response.body.reason).toBe('Your card is blocked, so money cannot be moved to it.');
  expect(await readAccount(api, '?refresh=true')).toMatchObject(openingBalances);
});

test('returns the agency’s reason for a card that was blocked after the last fetch', async () => {
  const { api } = await registerWithStaleCopy({ cardStatus: 'blocked' });

  const response = await postTransfer(api, 'toCard', 1000);

  expect(response.body.reason).toBe('We cannot add money to your card because it is blocked.');
  expect(await readAccount(api, '?refresh=true')).toMatchObject(openingBalances);
});

test('accepts a transfer from a blocked card', async () => {
  const { api } = await registerWithStaleCopy({ cardStatus: 'blocked' });
  await readAccount(api, '?refresh=true');

  expect((await postTransfer(api, 'fromCard', 1000)).status).toBe(200);
});

test('refuses a customer who is not on income management', async () => {
  const { api } = await backend.registerFamily('typical');

  expect(await postTransfer(api, 'toCard', 1000)).toMatchObject({
    status: 422,
    body: { reason: expect.stringContaining('not on income management') },
  });
});
