import { expect, test } from 'vitest';
import { createJsonClient } from '../../../test/support/backendClient';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { enqueueJob } from '../jobs/job';
import { authCleanupJob } from './cleanupJob';
import { SIGN_IN_LIFETIME_MS } from './registration';

const backend = await startSuiteBackend();
const { database } = backend.server;

const postRefresh = (refreshToken: string) =>
  backend.publicApi.post('/auth/refresh', { refreshToken });
const selectDevices = (customerId: string) =>
  database.selectFrom('devices').selectAll().where('customer_id', '=', customerId).execute();

async function getStatusWithToken(token: string) {
  return (await createJsonClient(backend.serverUrl, token).get('/devices')).status;
}

async function registerNewFamily() {
  const { crn, password } = await backend.createFamily('empty');
  return (await backend.publicApi.post('/auth/register', { crn, password })).body;
}

test('replaces the session token at a refresh', async () => {
  const { token, refreshToken } = await registerNewFamily();

  const { body: successor } = await postRefresh(refreshToken);

  expect(await getStatusWithToken(successor.token)).toBe(200);
  expect(await getStatusWithToken(token)).toBe(401);
});

test('returns the same successor until that successor is used', async () => {
  const { refreshToken } = await registerNewFamily();
  const { body: expected } = await postRefresh(refreshToken);

  const responses = await Promise.all(Array.from({ length: 5 }, () => postRefresh(refreshToken)));

  expect(responses.map(({ body }) => body)).toEqual(Array(5).fill(expected));
  expect((await postRefresh(expected.refreshToken)).status).toBe(200);
});

test.each([2, 6])(
  'revokes the device when a token is replayed after %i rotations',
  async (rotationCount) => {
    const original = await registerNewFamily();
    let latest = original;
    for (let index = 0; index < rotationCount; index += 1) {
      latest = (await postRefresh(latest.refreshToken)).body;
    }

    expect((await postRefresh(original.refreshToken)).status).toBe(401);
    expect(await getStatusWithToken(latest.token)).toBe(401);
    expect((await postRefresh(latest.refreshToken)).status).toBe(401);
  },
);

test('leaves the customer’s other devices signed in after a replay', async () => {
  const replayedDevice = await backend.registerFamily('empty');
  const otherDevice = await backend.registerDevice(replayedDevice);
  await postRefresh((await postRefresh(replayedDevice.refreshToken)).body.refreshToken);

  await postRefresh(replayedDevice.refreshToken);

  expect(await getStatusWithToken(otherDevice.token)).toBe(200);
});

test('does not extend the absolute expiry at a refresh', async () => {
  const { refreshToken } = await registerNewFamily();
  backend.setClockOffset(SIGN_IN_LIFETIME_MS - 60_000);
  const { body: successor } = await postRefresh(refreshToken);

  backend.setClockOffset(SIGN_IN_LIFETIME_MS);

  expect(await getStatusWithToken(successor.token)).toBe(401);
  expect((await postRefresh(successor.refreshToken)).status).toBe(401);
});

test.each(['refreshToken', 'revocationToken'])(
  'signs out with the %s, idempotently',
  async (field) => {
    const registration = await registerNewFamily();
    const postSignOut = () =>
      backend.publicApi.post('/auth/sign-out', { [field]: registration[field] });

    await postSignOut();

    expect(await getStatusWithToken(registration.token)).toBe(401);
    expect((await postSignOut()).status).toBe(204);
  },
);

test('grants no access for a revocation token', async () => {
  const { revocationToken } = await registerNewFamily();

  expect(await getStatusWithToken(revocationToken)).toBe(401);
  expect((await postRefresh(revocationToken)).status).toBe(401);
});

test('stores no token in clear', async () => {
  const { customer, token, refreshToken } = await registerNewFamily();

  const storedText = (await selectDevices(customer.id)).flatMap(Object.values).join();

  expect(storedText).toContain(customer.id);
  expect(
    [token, ...refreshToken.split('.')].filter((secret) => storedText.includes(secret)),
  ).toEqual([]);
});

test('deletes only expired devices in the cleanup job', async () => {
  const expiredDevice = await backend.registerFamily('empty');
  backend.setClockOffset(SIGN_IN_LIFETIME_MS);
  await backend.registerDevice(expiredDevice, 'Current');

  await enqueueJob(database, authCleanupJob, {});

  await expect
    .poll(() => selectDevices(expiredDevice.customerId))
    .toMatchObject([{ name: 'Current' }]);
});
