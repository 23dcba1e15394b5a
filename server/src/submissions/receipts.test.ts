import { expect, test } from 'vitest';
import type { JsonClient } from '../../../test/support/backendClient';
import { postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

async function claimAdvance(api: JsonClient) {
  return (await postSubmission(api, '/advance-claims', { amountCents: 40_000 })).body;
}

test('lists accepted and rejected submissions, newest first', async () => {
  const { api, crn } = await backend.registerFamily();
  await backend.setFault(crn, 'reject');
  const { reason } = await claimAdvance(api);
  await backend.setFault(crn, 'none');
  const receipt = await claimAdvance(api);

  const { body } = await api.get('/receipts');

  expect(body.items).toMatchObject([receipt, { status: 'notAccepted', reference: null, reason }]);
});

test('follows the status at the agency', async () => {
  const { api, crn } = await backend.registerFamily();
  await claimAdvance(api);
  await api.get('/receipts');

  await backend.runAgencyJobs(crn);

  expect((await api.get('/receipts')).body.items).toMatchObject([{ status: 'approved' }]);
});

test('lists a reference as stale when its status has never been fetched and cannot be', async () => {
  const { api, crn } = await backend.registerFamily();
  const receipt = await claimAdvance(api);
  await backend.setFault(crn, 'down');

  const { body, headers } = await api.get('/receipts');

  expect(body.items).toEqual([receipt]);
  expect(headers.get('x-stale')).toBe('true');
});

test('omits other customers’ submissions', async () => {
  await claimAdvance((await backend.registerFamily()).api);
  const { api } = await backend.registerFamily();

  expect((await api.get('/receipts')).body.items).toEqual([]);
});
