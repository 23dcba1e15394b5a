import { expect, test } from 'vitest';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

async function registerWithCopy() {
  const customer = await backend.registerFamily();
  return { ...customer, firstResponse: await customer.api.get('/home') };
}

test('serves a fresh copy without calling the gateway', async () => {
  const { api, crn, firstResponse } = await registerWithCopy();
  await backend.setFault(crn, 'down');

  const response = await api.get('/home');

  expect(response.body.nextPayment).toEqual(firstResponse.body.nextPayment);
  expect(response.headers.get('x-stale')).toBeNull();
});

test('refreshes a copy that is older than the maximum age', async () => {
  const { api, firstResponse } = await registerWithCopy();
  backend.setClockOffset(6 * 60_000);

  const response = await api.get('/home');

  expect(Date.parse(response.body.asAt) - Date.parse(firstResponse.body.asAt)).toBeGreaterThan(
    5 * 60_000,
  );
});

test.each(['down', 'hang', 'malformed'] as const)(
  'serves the copy as stale when the gateway fault is %s',
  async (mode) => {
    const { api, crn, firstResponse } = await registerWithCopy();
    await backend.setFault(crn, mode);

    const response = await api.get('/home?refresh=true');

    expect(response.body.nextPayment).toEqual(firstResponse.body.nextPayment);
    expect(response.headers.get('x-stale')).toBe('true');
  },
);

test('responds with an error, not an empty record, when there is no copy and the gateway is down', async () => {
  const { api, crn, customerId } = await registerWithCopy();
  await backend.setFault(crn, 'down');
  await backend.server.database
    .deleteFrom('record_copies')
    .where('customer_id', '=', customerId)
    .execute();

  const response = await api.get('/home');

  expect(response).toMatchObject({
    status: 503,
    body: { reason: expect.stringContaining('not available') },
  });
});

test('responds 304 with a newer asAt header when a refresh changes nothing', async () => {
  const { api, firstResponse } = await registerWithCopy();
  backend.setClockOffset(60_000);

  const response = await api.get('/home?refresh=true', {
    'if-none-match': firstResponse.headers.get('etag') as string,
  });

  expect(response.status).toBe(304);
  expect(Date.parse(response.headers.get('x-as-at') as string)).toBeGreaterThan(
    Date.parse(firstResponse.body.asAt),
  );
});
