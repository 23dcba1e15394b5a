import { expect, test } from 'vitest';
import type { JsonClient } from '../../../test/support/backendClient';
import { postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

const openAdvanceRefusal = {
  status: 422,
  body: { reason: expect.stringContaining('already have an advance claim open') },
};

function claimAdvance(api: JsonClient, amountCents: unknown = 40_000) {
  return postSubmission(api, '/advance-claims', { amountCents });
}

test('accepts the maximum and states its repayment', async () => {
  const { api } = await backend.registerFamily();

  expect((await claimAdvance(api, 50_000)).body).toMatchObject({
    reference: expect.stringMatching(/^ADV-\w{4}-\w{4}$/),
    summary: { amountCents: 50_000, repaymentCents: 3850 },
  });
});

test('refuses one cent over the maximum', async () => {
  const { api } = await backend.registerFamily();

  expect(await claimAdvance(api, 50_001)).toMatchObject({
    status: 422,
    body: { reason: 'Up to $500' },
  });
});

test.each([99, -100, 100.5, 1e30, '400', null])('responds 400 to the amount %j', async (amount) => {
  const { api } = await backend.registerFamily();

  expect((await claimAdvance(api, amount)).status).toBe(400);
});

test('refuses an ineligible customer with the agency’s reason', async () => {
  const { api } = await backend.registerFamily('managed');
  const reason = (await api.get('/advance')).body.ineligibleReason;

  expect(await claimAdvance(api)).toMatchObject({ status: 422, body: { reason } });
});

test('accepts one of two concurrent claims and refuses the other', async () => {
  const { api } = await backend.registerFamily();

  const responses = await Promise.all([claimAdvance(api), claimAdvance(api)]);

  responses.sort((first, second) => first.status - second.status);
  expect(responses).toMatchObject([{ status: 200 }, openAdvanceRefusal]);
});

test('an unsettled claim is open', async () => {
  const { api, crn } = await backend.registerFamily();
  await backend.setFault(crn, 'lose-answer');
  await claimAdvance(api);

  expect(await claimAdvance(api)).toMatchObject(openAdvanceRefusal);
});

test('a claim that was accepted after the stale copy was fetched is open', async () => {
  const { api, crn } = await backend.registerFamily();
  await claimAdvance(api);
  await backend.setFault(crn, 'down');

  expect(await claimAdvance(api)).toMatchObject(openAdvanceRefusal);
});

test('an approved advance that is not yet repaid is open', async () => {
  const { api, crn } = await backend.registerFamily();
  await claimAdvance(api);
  await backend.runAgencyJobs(crn);

  expect(await claimAdvance(api)).toMatchObject(openAdvanceRefusal);
});

test.each(['approved', 'declined'])(
  'a claim that is %s with nothing owing is not open',
  async (status) => {
    const claim = {
      reference: 'ADV-2222-3333',
      claimedOn: '2025-01-10',
      status,
      amountCents: 50_000,
      repaymentCents: 3850,
      outstandingCents: 0,
    };
    const advance = {
      ineligibleReason: null,
      maxAvailableCents: 50_000,
      terms: { fortnightCount: 13, rateBasisPoints: 770 },
      claims: [claim],
    };
    const { api } = await backend.registerFamily('typical', { records: { advance } });

    expect((await claimAdvance(api)).status).toBe(200);
  },
);

test('an approved advance appears in the payments', async () => {
  const { api, crn } = await backend.registerFamily();
  await api.get('/payments');
  await claimAdvance(api);

  await backend.runAgencyJobs(crn);

  expect((await api.get('/payments')).body.items).toContainEqual(
    expect.objectContaining({ type: 'Advance payment', amountCents: 40_000 }),
  );
});
