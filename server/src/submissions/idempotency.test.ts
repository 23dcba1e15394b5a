import { expect, test } from 'vitest';
import type { JsonClient } from '../../../test/support/backendClient';
import { listAgencySubmissions, postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

function claimAdvance(api: JsonClient, idempotencyKey: string, amountCents = 40_000) {
  return postSubmission(api, '/advance-claims', { amountCents }, idempotencyKey);
}

test('responds 400 and names the header when there is no Idempotency-Key', async () => {
  const { api } = await backend.registerFamily();

  const response = await api.post('/advance-claims', { amountCents: 40_000 });

  expect(response.status).toBe(400);
  expect(response.body.reason).toContain('Send an Idempotency-Key header');
});

test.each(['1', '__proto__', 'a key/with ?odd=%characters', 'k'.repeat(255)])(
  'accepts printable key %#',
  async (idempotencyKey) => {
    const { api } = await backend.registerFamily();

    expect((await claimAdvance(api, idempotencyKey)).status).toBe(200);
  },
);

test('responds 400 and states the limit for a key that is too long', async () => {
  const { api } = await backend.registerFamily();

  const response = await claimAdvance(api, 'k'.repeat(256));

  expect(response.status).toBe(400);
  expect(response.body.reason).toContain('1 to 255');
});

test('concurrent requests with one key share one submission and one reference', async () => {
  const { api, crn } = await backend.registerFamily();

  const responses = await Promise.all(Array.from({ length: 20 }, () => claimAdvance(api, 'key')));

  const submissions = await listAgencySubmissions(backend, crn);
  expect(submissions).toHaveLength(1);
  expect(responses.map(({ body }) => body.reference)).toEqual(
    Array(20).fill(submissions[0].reference),
  );
});

test('a retry after a lost response returns the original reference', async () => {
  const { api, crn } = await backend.registerFamily();
  await backend.setFault(crn, 'lose-answer');
  expect((await claimAdvance(api, 'key')).status).toBe(503);
  await backend.setFault(crn, 'none');

  const { body } = await claimAdvance(api, 'key');

  expect(await listAgencySubmissions(backend, crn)).toMatchObject([{ reference: body.reference }]);
});

test('a retry sends a submission that never reached the agency', async () => {
  const { api, crn } = await backend.registerFamily();
  await api.get('/advance');
  await backend.setFault(crn, 'down');
  await claimAdvance(api, 'key');
  await backend.setFault(crn, 'none');

  const { body } = await claimAdvance(api, 'key');

  expect(await listAgencySubmissions(backend, crn)).toMatchObject([{ reference: body.reference }]);
});

test('repeats an accepted outcome without the gateway', async () => {
  const { api, crn } = await backend.registerFamily();
  const firstResponse = await claimAdvance(api, 'key');
  await backend.setFault(crn, 'down');

  expect((await claimAdvance(api, 'key')).body).toEqual(firstResponse.body);
});

test('repeats a rejection with the agency’s reason', async () => {
  const { api, crn } = await backend.registerFamily();
  await backend.setFault(crn, 'reject');
  await claimAdvance(api, 'key');
  await backend.setFault(crn, 'none');

  expect(await claimAdvance(api, 'key')).toMatchObject({
    status: 422,
    body: { reason: 'We cannot accept this while your record is being reviewed.' },
  });
});

test('refuses a used key with another body', async () => {
  const { api } = await backend.registerFamily();
  await claimAdvance(api, 'key', 40_000);

  const response = await claimAdvance(api, 'key', 30_000);

  expect(response.status).toBe(422);
  expect(response.body.reason).toContain('already used for a different submission');
});

test('ignores the order of a repeated body’s properties', async () => {
  const { api } = await backend.registerFamily();
  const [financialYear] = (await api.get('/income-estimates')).body.openYears;
  const path = '/income-estimates';
  await postSubmission(api, path, { financialYear, customerAmount: 1 }, 'key');

  const response = await postSubmission(api, path, { customerAmount: 1, financialYear }, 'key');

  expect(response.status).toBe(200);
});

test('treats the same key from another customer as a separate submission', async () => {
  const firstCustomer = await backend.registerFamily();
  const { api, crn } = await backend.registerFamily();
  await claimAdvance(firstCustomer.api, 'key');

  const { body } = await claimAdvance(api, 'key');

  expect(await listAgencySubmissions(backend, crn)).toMatchObject([{ reference: body.reference }]);
});
