import { beforeEach, expect, test } from 'vitest';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();
const { publicApi, agencyApi } = backend;

let clockOffsetMs = 0;

function expireCache() {
  clockOffsetMs += 60_000;
  backend.setClockOffset(clockOffsetMs);
}

beforeEach(async () => {
  await agencyApi.put('/control/status', {});
  expireCache();
});

test('serves the gateway’s contacts without a session token', async () => {
  const { body } = await publicApi.get('/agency/contacts');

  expect(body.phoneLines[0]).toMatchObject({ name: 'Families line', number: '1800 160 401' });
});

test('serves the previous contacts while the gateway is down', async () => {
  const firstResponse = await publicApi.get('/agency/contacts');
  await agencyApi.put('/control/status', { isDown: true });
  expireCache();

  expect((await publicApi.get('/agency/contacts')).body).toEqual(firstResponse.body);
});

test('reports a gateway that answers as available', async () => {
  expect((await publicApi.get('/agency/status')).body).toEqual({ isAvailable: true, notice: null });
});

test('reports a gateway that is down with HTTP 200, unlike a server failure', async () => {
  await agencyApi.put('/control/status', { isDown: true });

  expect(await publicApi.get('/agency/status')).toMatchObject({
    status: 200,
    body: { isAvailable: false },
  });
});

test('passes on the agency’s maintenance notice', async () => {
  const status = { isAvailable: false, notice: 'Back at 6 am.' };
  await agencyApi.put('/control/status', status);

  expect((await publicApi.get('/agency/status')).body).toEqual(status);
});

test('answers a repeated request from the cache', async () => {
  await publicApi.get('/agency/status');
  await agencyApi.put('/control/status', { isDown: true });

  expect((await publicApi.get('/agency/status')).body.isAvailable).toBe(true);
});
