import { afterEach, expect, test, vi } from 'vitest';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { GatewayClient } from '../gateway/GatewayClient';

const backend = await startSuiteBackend({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });

afterEach(() => vi.restoreAllMocks());

function postRegistration(crn: string, password: string, clientAddress = '192.0.2.1') {
  return backend.publicApi.post(
    '/auth/register',
    { crn, password },
    { 'x-forwarded-for': clientAddress },
  );
}

async function sendWrongPasswords(crn: string, attemptCount: number) {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => postRegistration(crn, 'wrong')),
  );
  return responses.map(({ status }) => status).sort();
}

test('passes 10 of 50 concurrent wrong passwords to the gateway', async () => {
  const { crn } = await backend.createFamily('empty');
  const gatewaySpy = vi.spyOn(GatewayClient.prototype, 'requestJson');

  const statuses = await sendWrongPasswords(crn, 50);

  expect(statuses).toEqual([...Array(10).fill(401), ...Array(40).fill(429)]);
  expect(gatewaySpy.mock.calls.filter(([request]) => request.crn === crn)).toHaveLength(10);
});

test('refuses the correct password at the limit, with the remaining time', async () => {
  const { crn, password } = await backend.createFamily('empty');
  await sendWrongPasswords(crn, 10);
  backend.setClockOffset(10 * 60_000);

  const { status, headers } = await postRegistration(crn, password);

  expect(status).toBe(429);
  expect(Math.ceil(Number(headers.get('retry-after')) / 60)).toBe(5);
});

test('lifts the limit after 15 minutes', async () => {
  const { crn, password } = await backend.createFamily('empty');
  await sendWrongPasswords(crn, 10);
  backend.setClockOffset(15 * 60_000);

  expect((await postRegistration(crn, password)).status).toBe(200);
});

test('keeps a signed-in device working at the limit', async () => {
  const { crn, api, refreshToken } = await backend.registerFamily('empty');
  await sendWrongPasswords(crn, 11);

  expect((await api.get('/home')).status).toBe(200);
  expect((await backend.publicApi.post('/auth/refresh', { refreshToken })).status).toBe(200);
});

test('does not count attempts during a gateway outage', async () => {
  const { crn, password } = await backend.createFamily('empty');
  await backend.setFault(crn, 'down');
  await sendWrongPasswords(crn, 10);
  await backend.setFault(crn, 'none');

  expect((await postRegistration(crn, password)).status).toBe(200);
});

test('leaves the count unchanged after a correct password', async () => {
  const login = await backend.createFamily('empty');
  await sendWrongPasswords(login.crn, 9);
  await backend.registerDevice(login);

  expect(await sendWrongPasswords(login.crn, 2)).toEqual([401, 429]);
});

test('limits one IPv6 /64 to 200 failures across CRNs', async () => {
  const { crn, password } = await backend.createFamily('empty');
  for (let index = 0; index < 200; index += 1) {
    await postRegistration(`0${90_000_000 + index}Z`, 'wrong', `2001:db8:0:1::${index}`);
  }

  expect((await postRegistration(crn, password, '2001:db8:0:1::ffff')).status).toBe(429);
  expect((await postRegistration(crn, password, '2001:db8:0:2::1')).status).toBe(200);
});
