import { addDays } from '@bluewren/contract/dates';
import { expect, test } from 'vitest';
import { getAgencyDate } from '../../../dev/agency/family';
import type { JsonClient } from '../../../test/support/backendClient';
import { postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

const care = { childName: 'Mia', providerName: 'Gumnut', weeklyHours: 30, benefitPercent: 85 };
const childCare = [
  { ...care, id: 'approved', careType: 'approved' },
  { ...care, id: 'also-approved', careType: 'approved' },
  { ...care, id: 'registered', careType: 'registered' },
];

function registerWithCare(childCareClaims: object[] = []) {
  return backend.registerFamily('typical', { records: { childCare, childCareClaims } });
}

/** The offsets are days from the agency's today. */
function createClaim(startOffset: number, endOffset: number) {
  return {
    recordId: 'approved',
    periodStart: addDays(getAgencyDate(), startOffset),
    periodEnd: addDays(getAgencyDate(), endOffset),
    feesPaidCents: 20_000,
  };
}

function sendClaim(api: JsonClient, claim: object) {
  return postSubmission(api, '/child-care-claims', claim);
}

test.each([
  ['364 days, counting both ends', -363],
  ['today alone', 0],
])('accepts a period of %s', async (_description, startOffset) => {
  const { api } = await registerWithCare();

  expect((await sendClaim(api, createClaim(startOffset, 0))).status).toBe(200);
});

test.each([
  ['of 365 days', -364, 0, 'up to 52 weeks'],
  ['that ends tomorrow', -7, 1, 'in the future'],
  ['that ends before it starts', -1, -2, 'cannot be before the first day'],
])('refuses a period %s', async (_description, startOffset, endOffset, expectedReason) => {
  const { api } = await registerWithCare();

  const response = await sendClaim(api, createClaim(startOffset, endOffset));

  expect(response.status).toBe(422);
  expect(response.body.reason).toContain(expectedReason);
});

test.each(['none', 'lose-answer'] as const)(
  'refuses a period that shares one day with a claim sent under the fault %s',
  async (mode) => {
    const { api, crn } = await registerWithCare();
    await backend.setFault(crn, mode);
    await sendClaim(api, createClaim(-20, -10));

    expect((await sendClaim(api, createClaim(-10, -1))).body.reason).toContain('earlier claim');
  },
);

test('accepts a period that starts the day after an earlier claim', async () => {
  const { api } = await registerWithCare();
  await sendClaim(api, createClaim(-20, -10));

  expect((await sendClaim(api, createClaim(-9, -1))).status).toBe(200);
});

test('accepts the same period for another care record', async () => {
  const { api } = await registerWithCare();
  await sendClaim(api, createClaim(-20, -10));

  const response = await sendClaim(api, { ...createClaim(-20, -10), recordId: 'also-approved' });

  expect(response.status).toBe(200);
});

test('accepts the period of a rejected claim', async () => {
  const claim = createClaim(-20, -10);
  const { api } = await registerWithCare([
    { ...care, ...claim, id: '1', reference: 'CCB-2222-3333', status: 'rejected' },
  ]);

  expect((await sendClaim(api, claim)).status).toBe(200);
});

test('refuses registered care', async () => {
  const { api } = await registerWithCare();

  const response = await sendClaim(api, { ...createClaim(-7, -1), recordId: 'registered' });

  expect(response.status).toBe(422);
  expect(response.body.reason).toContain('registered, but not approved');
});

test('refuses fees of zero', async () => {
  const { api } = await registerWithCare();

  const response = await sendClaim(api, { ...createClaim(-7, -1), feesPaidCents: 0 });

  expect(response.body).toEqual({ reason: 'Enter at least $0.01.' });
});

test('responds 404 to another customer’s care record', async () => {
  const otherCustomer = await backend.registerFamily();
  const [{ id: recordId }] = (await otherCustomer.api.get('/child-care')).body.items;
  const { api } = await backend.registerFamily();

  expect((await sendClaim(api, { ...createClaim(-7, -1), recordId })).status).toBe(404);
});

test('lists the benefit once the agency assesses a claim', async () => {
  const { api, crn } = await registerWithCare();
  await sendClaim(api, createClaim(-7, -1));
  await api.get('/child-care');

  await backend.runAgencyJobs(crn);

  expect((await api.get('/child-care')).body.claims).toMatchObject([
    { status: 'assessed', benefitCents: 17_000 },
  ]);
});
